import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';

const VARIANTS = {
  note: { icon: 'create-outline', color: 'textBody', background: 'inset', weight: 'regular' },
  change: { icon: 'alert-circle', color: 'danger', background: 'dangerTint', weight: 'semiBold' },
} as const;

type Props = { variant: keyof typeof VARIANTS; text: string };

/** A saved record's note or unseen change, as a tinted line. */
export function RowCallout({ variant, text }: Props): ReactElement {
  const colors = useColors();
  const { icon, color, background, weight } = VARIANTS[variant];
  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size="sm" color={color} />
      <Text variant="small" color={color} weight={weight} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inlineGap,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.inlineGap,
    borderRadius: RADII.chip,
    // The callout overlaps the touch area of the company link above it.
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
