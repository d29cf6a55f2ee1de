/** Placeholders in the shape of the chart cards, for use inside `Skeleton`. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { CHART_SIZES } from '@/constants/charts';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';

const BAR_HEIGHT_RATIOS = [0.5, 0.65, 0.45, 0.7, 0.6, 0.85, 0.55, 0.75, 1, 0.8];

export function SectionTitleSkeleton(): ReactElement {
  return (
    <View style={styles.sectionTitle}>
      <SkeletonBlock width="30%" height={TEXT_VARIANTS.section.fontSize} />
    </View>
  );
}

export function TimeChartSkeleton(): ReactElement {
  return (
    <Card style={styles.timeChart}>
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="35%" height={TEXT_VARIANTS.figure.fontSize} />
      <View style={styles.bars}>
        {BAR_HEIGHT_RATIOS.map((ratio) => (
          <SkeletonBlock key={ratio} width="6%" height={ratio * CHART_SIZES.plotHeight} />
        ))}
      </View>
      <SkeletonBlock />
    </Card>
  );
}

export function DonutSkeleton(): ReactElement {
  const { largeDonutDiameter } = CHART_SIZES;
  return (
    <Card style={styles.donut}>
      <SkeletonBlock width={largeDonutDiameter} height={largeDonutDiameter} radius={RADII.round} />
      <View style={styles.legend}>
        <SkeletonBlock />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="60%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACING.sectionGap + SPACING.xs, paddingBottom: SPACING.md },
  timeChart: { gap: SPACING.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  donut: { alignItems: 'center', gap: SPACING.xl },
  legend: { alignSelf: 'stretch', gap: SPACING.xl },
});
