import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ToastHost } from '@/components/ui/ToastHost';
import { useColors } from '@/contexts/ThemeContext';
import { useWriteFailureToast } from '@/hooks/useWriteFailureToast';

export function RootStack() {
  const colors = useColors();
  useWriteFailureToast();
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
