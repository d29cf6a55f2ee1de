import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMessages } from '@/contexts/LanguageContext';
import { getApiErrorKind } from '@/integrations/api/apiError';

import { StateView } from './StateView';

const ERROR_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  server: 'alert-circle-outline',
} as const;

export function NotFoundStateView(): ReactElement {
  const { common } = useMessages();
  const action = { label: common.goHome, onPress: () => router.dismissTo('/') };
  return <StateView icon="compass-outline" {...common.errors.notFound} action={action} />;
}

type Props = { error: unknown; onRetry: () => unknown };

/** The state of a failed request, chosen by the kind of `error`. */
export function ErrorStateView({ error, onRetry }: Props): ReactElement {
  const { common } = useMessages();
  const kind = getApiErrorKind(error);
  if (kind === 'notFound') return <NotFoundStateView />;
  const action = { label: common.retry, onPress: () => onRetry() };
  return <StateView icon={ERROR_ICONS[kind]} {...common.errors[kind]} action={action} />;
}
