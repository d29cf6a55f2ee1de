import type { ReactElement } from 'react';

import { RegistrationsCard } from '@/components/analysis/RegistrationsCard';
import { SourceLegend } from '@/components/charts/SourceLegend';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { getMonthRange } from '@/domain/months';
import type { SearchFilters } from '@/domain/search/filters';
import type { MonthlyCount } from '@/integrations/api/generated';

type Props = { months: readonly MonthlyCount[]; filters: Partial<SearchFilters> };

export function MonthlySection({ months, filters }: Props): ReactElement {
  const { charts, company } = useMessages();
  const { formatMonth, formatYearMonth } = useFormatters();
  const buckets = months.map(({ month, rra, kc }) => ({
    rra,
    kc,
    label: formatYearMonth(month),
    axisLabel: charts.axisMonth(formatMonth(month)),
    dateRange: getMonthRange(month),
  }));
  return (
    <>
      <SectionHeader title={company.monthly}>
        <SourceLegend />
      </SectionHeader>
      <RegistrationsCard
        title={company.monthly}
        buckets={buckets}
        filters={filters}
        summary={{
          label: company.last12Months,
          accessory: <Text variant="caption">{company.monthHint}</Text>,
        }}
      />
    </>
  );
}
