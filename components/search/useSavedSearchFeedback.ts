import { router } from 'expo-router';

import { useMessages } from '@/contexts/LanguageContext';
import { useListFeedback } from '@/hooks/useSaveFeedback';

// An empty Search lists the saved searches. Stacking it keeps the search that could not be saved.
function openSavedSearches(): void {
  router.push('/results');
}

export function useSavedSearchFeedback(): ReturnType<typeof useListFeedback> {
  return useListFeedback(useMessages().search.saved, openSavedSearches);
}
