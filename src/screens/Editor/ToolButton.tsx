import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, Touchable, type Icon } from '../../components/ui';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  cornerRadius,
  space,
  useTheme,
} from '../../theme';

interface Props {
  icon: Icon;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function ToolButton({
  icon: ToolIcon,
  label,
  accessibilityLabel = label,
  isSelected = false,
  onPress,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'mutedText';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSelected && { backgroundColor: colors.accentTint },
        style,
      ]}
    >
      <ToolIcon size={18} color={colors[color]} />
      <Text
        variant="caption"
        color={color}
        weight="600"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 48,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: cornerRadius.md,
  },
});
