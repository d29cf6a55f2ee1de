import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useBottomMargin } from '@/hooks/useBottomMargin';

/** The `offset` that clears the tab bar. */
export const TAB_BAR_OFFSET = SIZES.tabBar + SPACING.md;

type Props = { offset?: number; children: ReactNode };

/** Floats `children` over the content, `offset` points above the screen's bottom margin. */
export function BottomOverlay({ offset = 0, children }: Props): ReactElement {
  const bottom = useBottomMargin() + offset;
  return <View style={[styles.overlay, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
});
