import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/DividedCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/radii';
import { AVATAR_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function RecordListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const hasAvatar = !useIsCompactLayout();
  return (
    <Skeleton>
      <DividedCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasAvatar && (
              <SkeletonBlock
                width={AVATAR_SIZES.md}
                height={AVATAR_SIZES.md}
                radius={RADII.control}
              />
            )}
            <View style={styles.lines}>
              <SkeletonBlock
                width={index % 2 ? '40%' : '54%'}
                height={TEXT_VARIANTS.rowTitle.fontSize}
              />
              <SkeletonBlock width={index % 2 ? '70%' : '86%'} />
              <SkeletonBlock width="42%" />
            </View>
          </View>
        ))}
      </DividedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.md, paddingTop: SPACING.xxs },
});
