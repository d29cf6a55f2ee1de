import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { BottomOverlay, TAB_BAR_OFFSET } from '@/components/ui/BottomOverlay';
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
    <BottomOverlay offset={TAB_BAR_OFFSET}>
      <Animated.View aria-live="polite" entering={FadeInDown} style={styles.centered}>
        <Pressable onPress={onPress} style={styles.pill}>
          <Icon name="arrow-up" size="sm" color="onFill" />
          <Text variant="rowText" weight="bold" color="onFill">
            {latest.newRecords(newRecordCount)}
          </Text>
        </Pressable>
      </Animated.View>
    </BottomOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignSelf: 'center' },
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
