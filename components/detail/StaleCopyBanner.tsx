import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useMessages } from '@/contexts/LanguageContext';
import { getApiErrorKind } from '@/integrations/api/apiError';

type Props = { isUnlisted: boolean; error: Error | null; onRetry: () => unknown };

/** Says why the record on screen may be out of date. */
export function StaleCopyBanner({ isUnlisted, error, onRetry }: Props): ReactElement | null {
  const { common, detail, saved } = useMessages();
  if (isUnlisted)
    return (
      <Banner icon="archive" title={saved.noLongerListed} message={detail.staleCopy.unlisted} />
    );
  if (!error) return null;
  if (getApiErrorKind(error) === 'offline')
    return <Banner icon="cloud-offline" title={detail.staleCopy.offline} />;
  const action = { label: common.retry, onPress: () => onRetry() };
  return <Banner icon="alert-circle" title={detail.staleCopy.failed} action={action} />;
}
