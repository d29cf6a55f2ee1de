import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { useSavedSearchFeedback } from '@/components/search/useSavedSearchFeedback';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { DividedCard } from '@/components/ui/DividedCard';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { getSearchId } from '@/domain/search/search';
import { useCountedSearches } from '@/hooks/useSavedSearchNews';
import { removeSavedSearch } from '@/stores/savedSearchesStore';

import { SearchShortcutRow } from './SearchShortcutRow';

const COLLAPSED_COUNT = 5;

export function SavedSearches(): ReactElement {
  const messages = useMessages().search.saved;
  const { loadSavedSearch } = useSearchActions();
  const { reportRemoval } = useSavedSearchFeedback();
  // Searches with news lead, so that the collapsed list does not hide them.
  const searches = sortBy(useCountedSearches(), ({ newCount }) => newCount.count === 0);

  return (
    <CollapsibleSection
      title={messages.title}
      items={searches}
      collapsedCount={COLLAPSED_COUNT}
      renderItems={(visibleSearches) => (
        <DividedCard>
          {visibleSearches.map(({ saved, newCount }) => (
            <SearchShortcutRow
              key={getSearchId(saved)}
              testID="saved-search"
              icon="bookmark-outline"
              search={saved}
              badgeLabel={newCount.count > 0 ? messages.newCount(newCount) : undefined}
              onOpen={() => loadSavedSearch(saved)}
              onRemove={() => reportRemoval(removeSavedSearch(saved))}
            />
          ))}
        </DividedCard>
      )}
    />
  );
}
