import type { ReactElement } from 'react';

import { ContentBanner } from '@/components/ui/ContentBanner';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions, useSearchState } from '@/contexts/SearchContext';
import { useSearchCount } from '@/hooks/useSearchCount';
import { useSearchCriteria } from '@/hooks/useSearchResults';

/** A new record can have an old date and lie far down the list, so the user can list them alone. */
export function NewRecordsBanner({
  previousVisitAt,
}: {
  previousVisitAt: string;
}): ReactElement | null {
  const messages = useMessages().search.saved;
  const { setNewOnly } = useSearchActions();
  const isNewOnly = useSearchState((state) => state.isNewOnly);
  const newCount = useSearchCount({ ...useSearchCriteria(), collectedAfter: previousVisitAt });
  if (!newCount?.count) return null;

  const label = isNewOnly ? messages.showAll : messages.showNewOnly;
  return (
    <ContentBanner
      tone="accent"
      icon="sparkles"
      title={messages.newSinceLastVisit(newCount)}
      action={{ label, onPress: () => setNewOnly(!isNewOnly) }}
    />
  );
}
