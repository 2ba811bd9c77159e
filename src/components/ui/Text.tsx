import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, TYPOGRAPHY, useColors, type ColorName } from './theme';

// At 200%, one long German word in a title would be wider than the screen.
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  title: 1.3,
  heading: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
