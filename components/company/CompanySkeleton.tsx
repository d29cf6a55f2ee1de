import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitleSkeleton, TimeChartSkeleton } from '@/components/analysis/SkeletonCards';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/radii';
import { AVATAR_SIZES, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';

export function CompanySkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <View style={styles.row}>
          <SkeletonBlock width={AVATAR_SIZES.lg} height={AVATAR_SIZES.lg} radius={RADII.round} />
          <View style={styles.name}>
            <SkeletonBlock width="60%" height={TEXT_VARIANTS.title.fontSize} />
            <SkeletonBlock width="40%" />
          </View>
        </View>
        <Divider />
        <View style={styles.row}>
          <SkeletonBlock width="30%" height={SIZES.chip} />
          <SkeletonBlock width="30%" height={SIZES.chip} />
          <SkeletonBlock width="30%" height={SIZES.chip} />
        </View>
      </Card>
      <SectionTitleSkeleton />
      <TimeChartSkeleton />
      <SectionTitleSkeleton />
      <TimeChartSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  name: { flex: 1, gap: SPACING.sm },
});
