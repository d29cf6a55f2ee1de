import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';

export function useIsInsideTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
