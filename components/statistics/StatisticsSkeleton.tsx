import type { ReactElement } from 'react';

import {
  DonutSkeleton,
  SectionTitleSkeleton,
  TimeChartSkeleton,
} from '@/components/analysis/SkeletonCards';
import { Skeleton } from '@/components/ui/Skeleton';

export function StatisticsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <TimeChartSkeleton />
      <SectionTitleSkeleton />
      <DonutSkeleton />
    </Skeleton>
  );
}
