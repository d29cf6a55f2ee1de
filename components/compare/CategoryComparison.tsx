import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SolidBar } from '@/components/charts/SolidBar';
import { openResults } from '@/components/navigation/searchLinks';
import { DividedCard } from '@/components/ui/DividedCard';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { formatPercent } from '@/domain/numberFormat';
import { joinPhrases } from '@/domain/phrases';
import { findShare, rankCategories } from '@/domain/shares';
import type { ComparedCompanies, ComparedCompany } from '@/hooks/useComparedCompanies';
import type { Category } from '@/integrations/api/generated';

import { ComparisonRow } from './ComparisonRow';

/** Each category's share of either company, as bars that grow from the centre on one scale. */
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
          <ComparisonRow key={category} label={common.categories[category]}>
            {companies.map((compared, index) => (
              <ShareCell
                key={compared.color}
                compared={compared}
                category={category}
                maxShare={maxShare}
                isLeft={index === 0}
              />
            ))}
          </ComparisonRow>
        ))}
      </DividedCard>
    </>
  );
}

type CellProps = {
  compared: ComparedCompany;
  category: Category;
  maxShare: number;
  isLeft: boolean;
};

function ShareCell({ compared, category, maxShare, isLeft }: CellProps): ReactElement {
  const { common } = useMessages();
  const { company, categories, color } = compared;
  const { count, share } = findShare(categories, category);
  const percent = formatPercent(share);
  return (
    <Pressable
      accessibilityLabel={joinPhrases([
        company.name,
        common.categories[category],
        percent,
        common.recordCount(count),
      ])}
      disabled={count === 0}
      onPress={() => openResults({ company, categories: [category] })}
      style={[styles.cell, isLeft && styles.leftCell]}
    >
      <Text variant="rowText" weight="bold" color="textStrong" isTabular>
        {count === 0 ? '–' : percent}
      </Text>
      {count > 0 && <SolidBar color={color} ratio={share / maxShare} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  leftCell: { alignItems: 'flex-end' },
});
