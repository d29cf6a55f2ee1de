import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordListSkeleton } from '@/components/records/RecordListSkeleton';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';

import { CardPair } from './CardPair';

export function HomeSkeleton(): ReactElement {
  const { latest } = useMessages().home;
  return (
    <>
      <Skeleton style={styles.counts}>
        <SkeletonBlock width="30%" height={TEXT_VARIANTS.small.lineHeight} />
        <CardPair>
          <CountCardSkeleton />
          <CountCardSkeleton />
        </CardPair>
        <CardPair>
          <CountCardSkeleton />
          <CountCardSkeleton />
        </CardPair>
      </Skeleton>
      <SectionHeader title={latest.title} />
      <RecordListSkeleton rowCount={4} />
    </>
  );
}

function CountCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="70%" height={TEXT_VARIANTS.figure.fontSize} />
      <SkeletonBlock height={SIZES.bar} />
      <SkeletonBlock width="85%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.cardGap, paddingTop: SPACING.rowPadding },
  card: { flex: 1, gap: SPACING.sm },
});
