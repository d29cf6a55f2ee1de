import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedCard } from '@/components/ui/DividedCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';

const FACT_COUNT = 6;

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.summary}>
        <SkeletonBlock width="26%" height={TEXT_VARIANTS.caption.lineHeight} />
        <SkeletonBlock width="52%" height={TEXT_VARIANTS.figure.fontSize} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock height={SIZES.header} radius={RADII.control} />
      </Card>
      <SkeletonBlock height={SIZES.header} radius={RADII.control} />
      <View style={styles.sectionTitle}>
        <SkeletonBlock width="24%" height={TEXT_VARIANTS.section.fontSize} />
      </View>
      <DividedCard isInset>
        {Array.from({ length: FACT_COUNT }, (_, index) => (
          <View key={index} style={styles.fact}>
            <SkeletonBlock width="18%" />
            <SkeletonBlock width={index % 2 ? '48%' : '32%'} />
          </View>
        ))}
      </DividedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.cardGap },
  summary: { gap: SPACING.md },
  sectionTitle: { marginTop: SPACING.lg },
  fact: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.lg },
});
