import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  cornerRadius,
  space,
  useTheme,
  type ColorName,
} from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'field', foreground: 'text' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'field', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: Icon;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: LeadingIcon,
  accessibilityLabel,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[foreground]} />}
      {!isBusy && LeadingIcon && (
        <LeadingIcon size={isSmall ? 16 : 18} color={colors[foreground]} />
      )}
      <Text
        variant={isSmall ? 'footnote' : 'body'}
        color={foreground}
        weight="700"
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: space.sm,
    borderRadius: cornerRadius.pill,
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
