import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useMessages } from '@/contexts/LanguageContext';
import { formatCount, formatShare } from '@/domain/numberFormat';

import type { LegendEntry } from './LegendRow';

// The hole has a fixed size, so its text cannot grow. The legend's text does.
const LINE_PROPS = { align: 'center', numberOfLines: 1, allowFontScaling: false } as const;

type Props = { entries: readonly LegendEntry[]; selectedEntry: LegendEntry | undefined };

/** The selected slice, or else the total. */
export function DonutReadout({ entries, selectedEntry }: Props): ReactElement {
  const { charts } = useMessages();
  return (
    <>
      <Text variant="caption" {...LINE_PROPS}>
        {selectedEntry?.label ?? charts.total}
      </Text>
      <Text variant="rowTitle" {...LINE_PROPS}>
        {formatCount(selectedEntry?.count ?? sumBy(entries, 'count'))}
      </Text>
      {selectedEntry && (
        <Text variant="caption" {...LINE_PROPS}>
          {formatShare(selectedEntry)}
        </Text>
      )}
    </>
  );
}
