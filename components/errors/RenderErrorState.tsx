import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/StateView';
import { useMessages } from '@/contexts/LanguageContext';

export function RenderErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { common } = useMessages();
  const action = { label: common.retry, onPress: onRetry };
  return (
    <StateView icon="warning-outline" tone="warning" {...common.errors.render} action={action} />
  );
}
