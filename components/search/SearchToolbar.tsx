import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions, useSearchState } from '@/contexts/SearchContext';
import { clearFilter } from '@/domain/search/filters';
import { useFilterLabels } from '@/hooks/useFilterLabels';

import { RemovableChip } from './RemovableChip';
import { SaveSearchChip } from './SaveSearchChip';
import { SourceShortcuts } from './SourceShortcuts';

/** The active filters, and the button that saves a running search. */
export function SearchToolbar({ isRunning }: { isRunning: boolean }): ReactElement | null {
  const messages = useMessages().search;
  const { resetSearch, setFilters } = useSearchActions();
  const search = useSearchState((state) => state.search);
  const getFilterLabels = useFilterLabels();
  const filterLabels = getFilterLabels(search.filters);
  const isListingAll = useSearchState((state) => state.isListingAll) && filterLabels.length === 0;
  if (!isRunning && filterLabels.length === 0) return null;

  // The chips wrap, because a filter scrolled out of view would hide records without a visible cause.
  return (
    <ChipGroup style={styles.toolbar}>
      {isListingAll && <RemovableChip label={messages.allRecords} onRemove={resetSearch} />}
      {filterLabels.length === 0 && <SourceShortcuts />}
      {filterLabels.map(({ name, label }) => (
        <RemovableChip
          key={name}
          label={label}
          onRemove={() => setFilters(clearFilter(search.filters, name))}
        />
      ))}
      {isRunning && !isListingAll && (
        <View style={styles.saveChip}>
          <SaveSearchChip search={search} />
        </View>
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.inlineGap },
  saveChip: { marginLeft: 'auto' },
});
