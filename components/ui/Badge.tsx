import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

import { Text } from './Text';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  /** A solid accent pill that announces new content; `tone` is ignored. */
  isFilled?: boolean;
};

const FILLED_COLORS = { foreground: 'onFill', background: 'accentFill' } as const;

export function Badge({ label, tone = 'neutral', isFilled = false }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = isFilled ? FILLED_COLORS : TONES[tone];
  return (
    <View
      style={[styles.badge, isFilled && styles.filled, { backgroundColor: colors[background] }]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.inlineGap,
    paddingVertical: SPACING.xxs / 2,
    borderRadius: RADII.badge,
  },
  filled: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.round,
  },
});
