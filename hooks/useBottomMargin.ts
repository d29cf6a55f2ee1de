import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';

/** Returns the distance that floating and scrolling content keeps from the bottom edge. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.gutter);
}
