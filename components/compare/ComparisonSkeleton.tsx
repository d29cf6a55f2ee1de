import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitleSkeleton, TimeChartSkeleton } from '@/components/analysis/SkeletonCards';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/radii';
import { AVATAR_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';

const FACT_COUNT = 5;

export function ComparisonSkeleton(): ReactElement {
  const column = (
    <View style={styles.column}>
      <SkeletonBlock width={AVATAR_SIZES.lg} height={AVATAR_SIZES.lg} radius={RADII.round} />
      <SkeletonBlock width="70%" height={TEXT_VARIANTS.rowTitle.lineHeight} />
      {Array.from({ length: FACT_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width="45%" height={TEXT_VARIANTS.rowTitle.fontSize} />
      ))}
    </View>
  );
  return (
    <Skeleton>
      <Card style={styles.card}>
        {column}
        {column}
      </Card>
      <SectionTitleSkeleton />
      <TimeChartSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xl },
});
