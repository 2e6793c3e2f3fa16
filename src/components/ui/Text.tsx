import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textStyles, useTheme, type ColorName } from '../../theme';

/** Large variants stop scaling here, so that a word still fits a 320-point line. */
const MAX_SCALED_FONT_SIZE = 40;

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize
      }
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: weight },
        style,
      ]}
    />
  );
}
