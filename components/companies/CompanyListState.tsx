import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { StateView } from '@/components/ui/StateView';
import { RADII } from '@/constants/radii';
import { useMessages } from '@/contexts/LanguageContext';

type Props = { query: UseInfiniteQueryResult; hasSearchText: boolean; onClearSearch: () => void };

/** What the company list shows while it has no rows. */
export function CompanyListState({ query, hasSearchText, onClearSearch }: Props): ReactElement {
  const { common, company } = useMessages();
  if (query.error) return <ErrorStateView error={query.error} onRetry={query.refetch} />;
  if (query.isPending || query.isPlaceholderData) {
    return <ListSkeleton rowCount={8} avatarRadius={RADII.round} lineWidths={['64%']} />;
  }
  if (hasSearchText) {
    const clearAction = { label: company.list.clearSearch, onPress: onClearSearch };
    return <StateView icon="search-outline" {...company.list.noMatch} action={clearAction} />;
  }
  const retryAction = { label: common.retry, onPress: () => query.refetch() };
  return (
    <StateView icon="business-outline" tone="accent" {...company.list.empty} action={retryAction} />
  );
}
