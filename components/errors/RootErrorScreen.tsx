import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { ThemeProvider } from '@/contexts/ThemeContext';

import { RenderErrorState } from './RenderErrorState';

/** Replaces the root layout when a layout fails to render, so it mounts its own providers. */
export function RootErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider>
      <LanguageProvider>
        <Screen>
          <RenderErrorState onRetry={retry} />
        </Screen>
      </LanguageProvider>
    </ThemeProvider>
  );
}
