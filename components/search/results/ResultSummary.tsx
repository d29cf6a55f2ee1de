import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES, SIZES } from '@/constants/sizes';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions, useSearchState } from '@/contexts/SearchContext';
import type { CsvExport } from '@/hooks/useCsvExport';
import type { SearchCount } from '@/integrations/api/generated';

import { SortSwitch } from './SortSwitch';

type Props = CsvExport & { count: SearchCount | undefined; isOutdated: boolean };

/** The line above the records: their count, the sort and the export. */
export function ResultSummary({ count, isOutdated, exportCsv, isExporting }: Props): ReactElement {
  const messages = useMessages();
  const { setSort } = useSearchActions();
  const sort = useSearchState((state) => state.sort);
  // Without a query, both sorts give the same order.
  const hasQuery = useSearchState((state) => state.search.query !== '');

  return (
    <View style={styles.summary}>
      {isOutdated && <Spinner />}
      <Text aria-live="polite" weight="bold" color="textStrong" style={styles.count}>
        {count && !isOutdated && messages.search.results.count(count)}
      </Text>
      {hasQuery && <SortSwitch value={sort} onChange={setSort} />}
      <View style={styles.exportButton}>
        {isExporting ? (
          <Spinner />
        ) : (
          <IconButton
            icon="download-outline"
            size="md"
            color="textSecondary"
            label={messages.export.searchResults}
            onPress={exportCsv}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget },
  count: { flex: 1 },
  // The target reaches into the gutter, so that the icon lines up with the card's edge.
  exportButton: { width: SIZES.touchTarget, marginRight: (ICON_SIZES.lg - SIZES.touchTarget) / 2 },
});
