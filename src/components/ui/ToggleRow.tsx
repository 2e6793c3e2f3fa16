import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, useTheme } from '../../theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function ToggleRow({
  value,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? colors.accent : colors.divider },
          ]}
        >
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: cornerRadius.pill,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: cornerRadius.pill,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
