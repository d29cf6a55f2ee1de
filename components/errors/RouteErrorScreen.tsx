import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { LogoMark } from '@/components/ui/LogoMark';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/contexts/LanguageContext';
import { useIsInsideTabs } from '@/hooks/useIsInsideTabs';

import { RenderErrorState } from './RenderErrorState';

/** Replaces one screen that failed to render. The tabs and the screens beneath it stay usable. */
export function RouteErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { appName } = useMessages().common;
  const queryClient = useQueryClient();
  const isInsideTabs = useIsInsideTabs();

  function reloadScreen(): void {
    // The failed screen's cached reply would fail to render again.
    queryClient.removeQueries({ type: 'inactive' });
    void retry();
  }

  return (
    <Screen>
      {isInsideTabs ? (
        <ScreenHeader title={appName} leading={<LogoMark />} />
      ) : (
        <StackHeader title={appName} />
      )}
      <ScreenScrollView>
        <RenderErrorState onRetry={reloadScreen} />
      </ScreenScrollView>
    </Screen>
  );
}
