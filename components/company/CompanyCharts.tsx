import { memo, type ReactElement } from 'react';

import { ShareSection } from '@/components/analysis/ShareSection';
import type { CompanyAnalysis } from '@/integrations/api/generated';

import { CumulativeSection } from './CumulativeSection';
import { ManufacturersSection } from './ManufacturersSection';
import { MonthlySection } from './MonthlySection';

type Props = { analysis: CompanyAnalysis };

/** Memoized, because the list that it heads renders again with each page of records. */
export const CompanyCharts = memo(function CompanyCharts({ analysis }: Props): ReactElement {
  const filters = { company: analysis.company };
  return (
    <>
      <CumulativeSection points={analysis.cumulative} />
      <MonthlySection months={analysis.monthly} filters={filters} />
      <ShareSection scope="categories" slices={analysis.categories} filters={filters} />
      <ShareSection scope="countries" slices={analysis.countries} filters={filters} />
      <ManufacturersSection manufacturers={analysis.topManufacturers} />
    </>
  );
});
