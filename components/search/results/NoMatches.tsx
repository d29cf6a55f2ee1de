import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import type { Action } from '@/components/ui/TextButton';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { hasActiveFilter, NO_FILTERS } from '@/domain/search/filters';
import type { ResultPage } from '@/hooks/useSearchResults';

import { MatchingCompanies } from './MatchingCompanies';
import { MissingRecordGuide } from './MissingRecordGuide';
import { NumberRecalls } from './NumberRecalls';
import { SimilarRecords } from './SimilarRecords';

/** Returns the step most likely to find something: the suggested query, or no filters. */
function useRecoveryAction({
  search: { filters },
  suggestedQuery,
}: ResultPage): Action | undefined {
  const messages = useMessages().search;
  const { loadSearch, setFilters } = useSearchActions();
  if (suggestedQuery) {
    return {
      label: messages.empty.suggestion(suggestedQuery),
      onPress: () => loadSearch({ query: suggestedQuery, filters }),
    };
  }
  if (hasActiveFilter(filters)) {
    return { label: messages.filters.clear, onPress: () => setFilters(NO_FILTERS) };
  }
  return undefined;
}

export function NoMatches({ page }: { page: ResultPage }): ReactElement {
  const { title, message } = useMessages().search.empty;
  const action = useRecoveryAction(page);
  // With a likelier cause on screen, the guide would wrongly suggest that the record is missing.
  const isRecordMissing = page.certNumber !== null || (!action && page.companies.length === 0);
  return (
    <ScreenScrollView>
      <NumberRecalls recalls={page.recalls} />
      <MatchingCompanies page={page} />
      <View>
        <StateView icon="search-outline" title={title} message={message} action={action} />
      </View>
      <SimilarRecords page={page} />
      {isRecordMissing && <MissingRecordGuide />}
    </ScreenScrollView>
  );
}
