import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { SOURCES } from '@/constants/sources';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { createFilters } from '@/domain/search/filters';

/** Narrows an unfiltered search to one source without opening the Filter sheet. */
export function SourceShortcuts(): ReactElement[] {
  const messages = useMessages().search.filters;
  const { setFilters } = useSearchActions();
  return SOURCES.map((source) => (
    <Chip
      key={source}
      label={source}
      accessibilityLabel={messages.onlySource(source)}
      leadingIcon="add"
      onPress={() => setFilters(createFilters({ source }))}
    />
  ));
}
