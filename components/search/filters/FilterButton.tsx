import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions, useSearchState } from '@/contexts/SearchContext';
import { hasActiveFilter } from '@/domain/search/filters';

import { FilterSheet } from './FilterSheet';

/** Opens the Filter sheet on a draft of the current filters, which only Apply makes current. */
export function FilterButton(): ReactElement {
  const messages = useMessages().search.filters;
  const { setFilters } = useSearchActions();
  const filters = useSearchState((state) => state.search.filters);
  const [draft, setDraft] = useState(filters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setDraft(filters);
    setIsSheetVisible(true);
  }

  function applyDraft(): void {
    setFilters(draft);
    setIsSheetVisible(false);
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon="options-outline"
        label={messages.title}
        isSelected={hasActiveFilter(filters)}
        onPress={openSheet}
      />
      <FilterSheet
        isVisible={isSheetVisible}
        filters={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
        onApply={applyDraft}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
