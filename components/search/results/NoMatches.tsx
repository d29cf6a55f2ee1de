import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import type { Action } from '@/components/ui/TextButton';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { hasActiveFilter, NO_FILTERS } from '@/domain/search/filters';
import type { ResultPage } from '@/hooks/useSearchResults';

import { AgencyLinks } from './AgencyLinks';
import { MatchingCompanies } from './MatchingCompanies';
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
  const { title, message, missingTitle, missingMessage } = useMessages().search.empty;
  const action = useRecoveryAction(page);
  // For other text, a filter, the keyboard layout or a company's name is the likelier cause.
  const isRecordMissing = page.certNumber !== null || (!action && page.companies.length === 0);
  return (
    <ScreenScrollView>
      <NumberRecalls recalls={page.recalls} />
      <MatchingCompanies page={page} />
      <View>
        <StateView icon="search-outline" title={title} message={message} action={action} />
      </View>
      <SimilarRecords page={page} />
      {/* Its reassurance would contradict a recall. */}
      {isRecordMissing && page.recalls.length === 0 && (
        <Banner icon="information-circle" title={missingTitle} message={missingMessage} />
      )}
      {isRecordMissing && <AgencyLinks />}
    </ScreenScrollView>
  );
}
