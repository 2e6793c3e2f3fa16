import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { cornerRadius, space, useTheme } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked'
> {
  label: string;
  description?: string;
  icon?: Icon;
  onPress?(): void;
  /** Defaults to a chevron on a row with `onPress`; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Row({
  label,
  description,
  icon: LeadingIcon,
  onPress,
  trailing,
  isDestructive,
  isDisabled,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const hasChevron = trailing === undefined && onPress && !isDestructive;

  const content = (
    <>
      {LeadingIcon && (
        <View
          style={[
            styles.icon,
            {
              backgroundColor: isDestructive
                ? colors.dangerTint
                : colors.accentTint,
            },
          ]}
        >
          <LeadingIcon
            size={18}
            color={isDestructive ? colors.danger : colors.accent}
          />
        </View>
      )}
      <View style={styles.text}>
        <Text weight="600" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="footnote" color="mutedText">
            {description}
          </Text>
        ) : null}
      </View>
      {hasChevron ? (
        <ChevronRight size={18} color={colors.mutedText} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.sm,
  },
  text: { flex: 1 },
});
