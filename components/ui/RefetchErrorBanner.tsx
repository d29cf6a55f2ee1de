import type { ReactElement } from 'react';

import { useMessages } from '@/contexts/LanguageContext';
import { getApiErrorKind } from '@/integrations/api/apiError';

import { ContentBanner } from './ContentBanner';

type Props = {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { isRefetchError: boolean; error: unknown; refetch: () => unknown };
  /** Replaces `query.refetch`, for content that comes from several queries. */
  onRetry?: () => unknown;
};

/** Says that the content below it could not be refreshed. */
export function RefetchErrorBanner({ query, onRetry = query.refetch }: Props): ReactElement | null {
  const { common } = useMessages();
  if (!query.isRefetchError) return null;
  const kind = getApiErrorKind(query.error);
  return (
    <ContentBanner
      icon={kind === 'offline' ? 'cloud-offline' : 'alert-circle'}
      title={common.errors[kind].title}
      message={common.showingEarlierData}
      action={{ label: common.retry, onPress: () => onRetry() }}
    />
  );
}
