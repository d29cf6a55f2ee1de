import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';

type Props = ViewProps & { isPadded?: boolean };

export function Card({ isPadded = true, style, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACING.lg },
}));
