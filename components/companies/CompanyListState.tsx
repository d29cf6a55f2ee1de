import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { StateView } from '@/components/ui/StateView';
import { useMessages } from '@/contexts/LanguageContext';

import { CompanyListSkeleton } from './CompanyListSkeleton';

type Props = { query: UseInfiniteQueryResult; hasSearchText: boolean; onClearSearch: () => void };

/** What the company list shows while it has no rows. */
export function CompanyListState({ query, hasSearchText, onClearSearch }: Props): ReactElement {
  const { common, company } = useMessages();
  if (query.error) return <ErrorStateView error={query.error} onRetry={query.refetch} />;
  if (query.isPending || query.isPlaceholderData) return <CompanyListSkeleton />;
  if (hasSearchText) {
    const clearAction = { label: company.list.clearSearch, onPress: onClearSearch };
    return <StateView icon="search-outline" {...company.list.noMatch} action={clearAction} />;
  }
  const retryAction = { label: common.retry, onPress: () => query.refetch() };
  return (
    <StateView icon="business-outline" tone="accent" {...company.list.empty} action={retryAction} />
  );
}
