import type { ReactElement } from 'react';

import { openResults } from '@/components/navigation/searchLinks';
import { DividedCard } from '@/components/ui/DividedCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/contexts/LanguageContext';
import { formatShare } from '@/domain/numberFormat';
import { findShare, rankCategories } from '@/domain/shares';
import type { ComparedCompanies } from '@/hooks/useComparedCompanies';

import { ComparisonRow } from './ComparisonRow';

/** Each category's share of either company, with all bars on one scale. */
export function CategoryComparison({ companies }: { companies: ComparedCompanies }): ReactElement {
  const { charts, common } = useMessages();
  const slices = companies.flatMap(({ categories }) => categories);
  const maxShare = Math.max(...slices.map(({ share }) => share));
  return (
    <>
      <SectionHeader title={charts.shareTitles.categories}>
        <Text variant="caption">{charts.shareHint}</Text>
      </SectionHeader>
      <DividedCard isInset>
        {rankCategories(slices).map((category) => (
          <ComparisonRow
            key={category}
            label={common.categories[category]}
            companies={companies}
            formatValue={({ categories }) => formatShare(findShare(categories, category))}
            getBarRatio={({ categories }) => findShare(categories, category).share / maxShare}
            getPressHandler={({ company, categories }) =>
              findShare(categories, category).count > 0
                ? () => openResults({ company, categories: [category] })
                : undefined
            }
          />
        ))}
      </DividedCard>
    </>
  );
}
