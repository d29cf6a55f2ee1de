import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { LanguageProvider, useMessages } from '@/contexts/LanguageContext';
import { ThemeProvider } from '@/contexts/ThemeContext';

function RenderErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { common } = useMessages();
  const action = { label: common.retry, onPress: onRetry };
  return (
    <Screen>
      <StateView icon="warning-outline" tone="warning" {...common.errors.render} action={action} />
    </Screen>
  );
}

/** The root error boundary replaces the root layout, so it mounts its own providers. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider>
      <LanguageProvider>
        <RenderErrorView onRetry={retry} />
      </LanguageProvider>
    </ThemeProvider>
  );
}
