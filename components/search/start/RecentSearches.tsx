import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/DividedCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { getSearchId } from '@/domain/search/search';
import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearchesStore,
} from '@/stores/recentSearchesStore';
import { showToast } from '@/stores/toastStore';

import { SearchShortcutRow } from './SearchShortcutRow';

export function RecentSearches(): ReactElement | null {
  const messages = useMessages();
  const { recent } = messages.search;
  const { loadSearch } = useSearchActions();
  const searches = useRecentSearchesStore((state) => state.searches);
  if (searches.length === 0) return null;

  function handleClear(): void {
    const restoreSearches = clearRecentSearches();
    showToast({
      message: recent.cleared,
      action: { label: messages.common.undo, onPress: restoreSearches },
    });
  }

  return (
    <>
      <SectionHeader title={recent.title}>
        <TextButton label={recent.clear} color="textSecondary" onPress={handleClear} />
      </SectionHeader>
      <DividedCard>
        {searches.map((search) => (
          <SearchShortcutRow
            key={getSearchId(search)}
            testID="recent-search"
            icon="time-outline"
            search={search}
            onOpen={() => loadSearch(search)}
            onRemove={() => removeRecentSearch(search)}
          />
        ))}
      </DividedCard>
    </>
  );
}
