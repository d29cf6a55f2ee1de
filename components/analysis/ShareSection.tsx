import type { ReactElement } from 'react';

import { openResults } from '@/components/navigation/searchLinks';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { DONUT_COLORS } from '@/constants/charts';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { useColors } from '@/contexts/ThemeContext';
import type { SearchFilters } from '@/domain/search/filters';
import { getShareFilter, isCategory, OTHER_KEY, type ShareScope } from '@/domain/shares';
import type { Share, ShareSlice } from '@/integrations/api/generated';

import type { LegendEntry } from './LegendRow';
import { ShareCard } from './ShareCard';

type Props = {
  scope: ShareScope;
  slices: readonly ShareSlice[];
  /** What the slices count together. */
  filters: Partial<SearchFilters>;
};

/** Shares by category or by country, each of which opens its records. */
export function ShareSection({ scope, slices, filters }: Props): ReactElement {
  const colors = useColors();
  const { charts, common } = useMessages();
  const { formatCountry } = useFormatters();

  function createEntry(share: Share | ShareSlice, color: string = colors.chartOther): LegendEntry {
    return {
      ...share,
      color,
      // The grouped slice of either scope has the key, and so the name, of the category `other`.
      label: isCategory(share.key) ? common.categories[share.key] : formatCountry(share.key),
      openRecords: () => openResults({ ...filters, ...getShareFilter(scope, share) }),
    };
  }

  const entries = slices.map((slice, index) =>
    slice.key === OTHER_KEY ? createEntry(slice) : createEntry(slice, DONUT_COLORS[index]),
  );
  const otherMembers = slices
    .flatMap(({ members }) => members)
    .map((member) => createEntry(member));

  return (
    <>
      <SectionHeader title={charts.shareTitles[scope]}>
        <Text variant="caption">{charts.shareHint}</Text>
      </SectionHeader>
      <ShareCard
        testID={scope}
        title={charts.shareTitles[scope]}
        entries={entries}
        otherMembers={otherMembers}
      />
    </>
  );
}
