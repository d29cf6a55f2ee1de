import type { ReactElement, ReactNode } from 'react';

import { ChartReadout } from '@/components/charts/ChartReadout';
import { StackedBarChart } from '@/components/charts/StackedBarChart';
import { useChartSelection } from '@/components/charts/useChartSelection';
import { openResults } from '@/components/navigation/searchLinks';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import { joinPhrases } from '@/domain/phrases';
import type { SearchFilters } from '@/domain/search/filters';
import { getSplitTotal, sumSplits, type SourceSplit } from '@/domain/sourceSplit';

type Bucket = SourceSplit &
  Pick<SearchFilters, 'dateRange'> & { label: string; axisLabel: string | null };

type Props = {
  title: string;
  buckets: readonly Bucket[];
  /** What the buckets count, apart from their dates. */
  filters: Partial<SearchFilters>;
  /** The readout while no bar is selected. `badge` replaces the counts by source. */
  summary: { label: string; accessory: ReactNode; badge?: ReactNode };
};

/** Registrations over time as bars. The selected bar's readout links to its records. */
export function RegistrationsCard({ title, buckets, filters, summary }: Props): ReactElement {
  const { charts, common } = useMessages();
  const { selectedItem: bucket, ...selection } = useChartSelection(buckets, 'label');
  const split = bucket ?? sumSplits(buckets);
  const total = getSplitTotal(split);
  const label = bucket?.label ?? summary.label;
  const splitText =
    !filters.source &&
    joinPhrases([`RRA ${formatCount(split.rra)}`, `KC ${formatCount(split.kc)}`]);
  const accessory = bucket ? (
    <TextButton
      label={charts.viewRecords}
      onPress={() => openResults({ ...filters, dateRange: bucket.dateRange })}
    />
  ) : (
    summary.accessory
  );

  return (
    <Card testID="registrations-card">
      <ChartReadout key={summary.label} label={label} accessory={total > 0 && accessory}>
        <Text variant="figure">{common.recordCount(total)}</Text>
        {!bucket && summary.badge ? summary.badge : <Text variant="small">{splitText}</Text>}
      </ChartReadout>
      <StackedBarChart
        {...selection}
        testID="registrations-chart"
        title={title}
        valueText={joinPhrases([label, common.recordCount(total), splitText])}
        splits={buckets}
        axisLabels={buckets.map(({ axisLabel }) => axisLabel)}
      />
    </Card>
  );
}
