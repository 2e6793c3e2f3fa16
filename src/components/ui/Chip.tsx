import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  cornerRadius,
  scriptFonts,
  space,
  useTheme,
} from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: Icon;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Sets `label` in the screenplay typeface. */
  isScriptText?: boolean;
}

/** A 34-point pill inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  icon: LeadingIcon,
  accessibilityLabel,
  isSelected,
  isDisabled,
  isScriptText,
}: Props): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.accentTint : colors.field },
        ]}
      >
        {LeadingIcon && <LeadingIcon size={15} color={colors[foreground]} />}
        <Text
          variant="footnote"
          color={foreground}
          numberOfLines={1}
          style={isScriptText ? styles.scriptLabel : styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  scriptLabel: { fontFamily: scriptFonts.bold, fontSize: 15, lineHeight: 22 },
});
