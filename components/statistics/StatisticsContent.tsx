import { memo, type ReactElement } from 'react';

import { ShareSection } from '@/components/analysis/ShareSection';
import { getStatisticsFilters, type SelectedStatistics } from '@/domain/statistics';

import { CompanyRanking } from './CompanyRanking';
import { GrowingCategories } from './GrowingCategories';
import { TrendCard } from './TrendCard';

type Props = { statistics: SelectedStatistics };

export const StatisticsContent = memo(function StatisticsContent({
  statistics,
}: Props): ReactElement {
  const filters = getStatisticsFilters(statistics);
  return (
    <>
      <TrendCard statistics={statistics} />
      <GrowingCategories categories={statistics.growingCategories} filters={filters} />
      <ShareSection scope="categories" slices={statistics.categories} filters={filters} />
      <ShareSection scope="countries" slices={statistics.countries} filters={filters} />
      <CompanyRanking companies={statistics.topCompanies} source={statistics.source} />
    </>
  );
});
