import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { fontFamilies, textVariants } from '@/constants/fonts';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const variantStyles = StyleSheet.create(textVariants);
// Titles are already large; at 200% one word would no longer fit on a phone's line.
const maxFontScales: Partial<Record<keyof typeof textVariants, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.6,
  tabLabel: 1.2,
};

/** A limit of several lines grows with the font, so that large text shows as many words. */
export function scaleLineLimit(lineLimit: number): number {
  if (lineLimit <= 1) return lineLimit;
  return Math.round(lineLimit * Math.max(PixelRatio.getFontScale(), 1));
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  numberOfLines,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      numberOfLines={numberOfLines && scaleLineLimit(numberOfLines)}
      style={[
        variantStyles[variant],
        // In a browser, a flex item without `minWidth` cannot shrink below its longest word.
        { color: colors[color], textAlign: align, minWidth: 0 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
