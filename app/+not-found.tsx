import type { ReactElement } from 'react';

import { NotFoundStateView } from '@/components/ui/ErrorStateView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/contexts/LanguageContext';

export default function NotFoundScreen(): ReactElement {
  const messages = useMessages();
  return (
    <Screen>
      <StackHeader title={messages.common.appName} />
      <NotFoundStateView />
    </Screen>
  );
}
