import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useMessages } from '@/contexts/LanguageContext';
import type { Search } from '@/domain/search/search';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { removeSavedSearch, saveSearch, useSavedSearch } from '@/stores/savedSearchesStore';

import { useSavedSearchFeedback } from './useSavedSearchFeedback';

export function SaveSearchChip({ search }: { search: Search }): ReactElement {
  const messages = useMessages().search.saved;
  const isCompact = useIsCompactLayout();
  const saved = useSavedSearch(search);
  const { reportSave, reportRemoval } = useSavedSearchFeedback();
  return saved ? (
    <Chip
      isSelected
      label={messages.savedState}
      accessibilityLabel={messages.unsave}
      leadingIcon="bookmark"
      onPress={() => reportRemoval(removeSavedSearch(saved))}
    />
  ) : (
    <Chip
      label={isCompact ? messages.shortSave : messages.save}
      accessibilityLabel={messages.save}
      leadingIcon="bookmark-outline"
      onPress={() => reportSave(saveSearch(search))}
    />
  );
}
