import type { ReactElement } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useNewRecordCount } from '@/hooks/useNewRecordCount';

type Props = { fetchedAt: number; onPress: () => void };

/** Announces new records. It floats over the content, so that nothing moves when it appears. */
export function NewRecordsPill({ fetchedAt, onPress }: Props): ReactElement | null {
  const styles = useStyles();
  const { latest } = useMessages().home;
  const newRecordCount = useNewRecordCount(fetchedAt);

  if (newRecordCount === 0) return null;
  return (
    <Animated.View aria-live="polite" entering={FadeInUp} style={styles.overlay}>
      <Pressable onPress={onPress} style={styles.pill}>
        <Icon name="arrow-up" size="sm" color="onFill" />
        <Text variant="rowText" weight="bold" color="onFill">
          {latest.newRecords(newRecordCount)}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', top: SIZES.control, alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inlineGap,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: colors.accentFill,
  },
}));
