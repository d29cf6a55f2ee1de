import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

export type TextProps = NativeTextProps & {
  /** Sets the size, and the defaults of `color` and `weight`. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures in a column. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = TEXT_VARIANTS[variant].color,
  weight = TEXT_VARIANTS[variant].weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      style={[
        // The default on phones. Without it, a browser clips a word that is wider than its row.
        { minWidth: 0 },
        { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], color: colors[color] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
