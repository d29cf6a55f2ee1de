import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/DividedCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/radii';
import { AVATAR_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';

const ROW_COUNT = 8;

export function CompanyListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <DividedCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={AVATAR_SIZES.md} height={AVATAR_SIZES.md} radius={RADII.round} />
            <View style={styles.lines}>
              <SkeletonBlock
                width={index % 2 ? '40%' : '54%'}
                height={TEXT_VARIANTS.rowTitle.fontSize}
              />
              <SkeletonBlock width="64%" />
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
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
