import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/**
 * Limits the back swipe of a stacked screen to its edge. From iOS 26 it starts anywhere by default,
 * and competes with a rightward drag across a chart.
 */
export function EdgeBackGesture(): ReactElement {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
