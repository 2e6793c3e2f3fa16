import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  cornerRadius,
  space,
  useTheme,
} from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: ReadonlyArray<{ value: Value; label: string }>;
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        fontScale > MAX_COMPACT_FONT_SCALE && styles.multiRow,
        { backgroundColor: colors.field },
        style,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              !option.label.includes(' ') && styles.singleWord,
            ]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <Text
                variant="footnote"
                color={isSelected ? 'onAccent' : 'mutedText'}
                weight="600"
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: cornerRadius.md },
  multiRow: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: 3,
  },
  // A single word has no line break opportunity, so the other segments shrink.
  singleWord: { flexShrink: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: cornerRadius.md - 3,
  },
});
