import type { ReactElement } from 'react';

import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { RefetchErrorBanner } from '@/components/ui/RefetchErrorBanner';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useComparedCompanies } from '@/hooks/useComparedCompanies';

import { CategoryComparison } from './CategoryComparison';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { MonthlyComparison } from './MonthlyComparison';
import { TotalsComparison } from './TotalsComparison';

type Props = { firstId: string; secondId: string };

export function Comparison({ firstId, secondId }: Props): ReactElement {
  const query = useComparedCompanies(firstId, secondId);
  const { data: companies, error, refetch } = query;
  const fallback = error ? (
    <ErrorStateView error={error} onRetry={refetch} />
  ) : (
    <ComparisonSkeleton />
  );
  return (
    <ScreenScrollView testID="comparison" onRefresh={refetch}>
      {companies ? (
        <>
          <RefetchErrorBanner query={query} />
          <TotalsComparison companies={companies} />
          <MonthlyComparison companies={companies} />
          <CategoryComparison companies={companies} />
        </>
      ) : (
        fallback
      )}
    </ScreenScrollView>
  );
}
