import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ToastHost } from '@/components/ui/ToastHost';
import { useColors } from '@/contexts/ThemeContext';
import { useStorageFailureToasts } from '@/hooks/useStorageFailureToasts';

export function RootStack(): ReactElement {
  const colors = useColors();
  useStorageFailureToasts();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
      <ToastHost />
    </>
  );
}
