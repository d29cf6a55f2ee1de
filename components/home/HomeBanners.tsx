import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { getApiErrorKind } from '@/integrations/api/apiError';
import type { SourceSummary } from '@/integrations/api/generated';

type ConnectionBannerProps = {
  error: Error;
  fetchedAt: number;
  isRetrying: boolean;
  onRetry: () => void;
};

/** Says why Home shows earlier data, when it could not be refreshed. */
export function ConnectionBanner({
  error,
  fetchedAt,
  isRetrying,
  onRetry,
}: ConnectionBannerProps): ReactElement {
  const { common, home } = useMessages();
  const fetchTime = useFormatters().formatMonthDayTime(fetchedAt);

  if (getApiErrorKind(error) === 'offline') {
    return <Banner icon="cloud-offline" title={home.offline(fetchTime)} />;
  }
  return (
    <Banner
      icon="alert-circle"
      title={common.errors.server.title}
      message={home.showingCachedData(fetchTime)}
      action={{ label: isRetrying ? common.loading : common.retry, onPress: onRetry }}
    />
  );
}

export function DelayBanner({ sources }: { sources: SourceSummary[] }): ReactElement {
  const { delay } = useMessages().home;
  const { formatMonthDayTime } = useFormatters();
  const lines = sources.map(({ source, lastSyncedAt }) =>
    lastSyncedAt
      ? delay.lastSynced(source, formatMonthDayTime(lastSyncedAt))
      : delay.neverSynced(source),
  );

  return <Banner tone="warning" icon="time" title={delay.title} message={lines.join('\n')} />;
}
