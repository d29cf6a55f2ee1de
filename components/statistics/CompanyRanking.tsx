import type { ReactElement } from 'react';

import { RankingRow } from '@/components/analysis/RankingRow';
import { SourceLegend } from '@/components/charts/SourceLegend';
import { openCompany } from '@/components/navigation/links';
import { DividedCard } from '@/components/ui/DividedCard';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitBar } from '@/components/ui/SplitBar';
import { useMessages } from '@/contexts/LanguageContext';
import type { RankedCompany, Source } from '@/integrations/api/generated';

const ROW_COUNT = 20;

type Props = { companies: readonly RankedCompany[]; source: Source | null };

export function CompanyRanking({ companies, source }: Props): ReactElement | null {
  const messages = useMessages();
  const [leader] = companies;
  if (!leader) return null;
  return (
    <>
      <SectionHeader title={messages.statistics.ranking(ROW_COUNT)}>
        <SourceLegend source={source} />
      </SectionHeader>
      <DividedCard isInset>
        {companies.slice(0, ROW_COUNT).map(({ id, rank, name, count, rra, kc }) => (
          <Pressable key={id} testID="ranking-row" onPress={() => openCompany(id)}>
            <RankingRow rank={rank} name={name} count={count} maxCount={leader.count}>
              <SplitBar rra={rra} kc={kc} />
            </RankingRow>
          </Pressable>
        ))}
      </DividedCard>
    </>
  );
}
