import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';
import { useBottomMargin } from '@/hooks/useBottomMargin';
import { useIsInsideTabs } from '@/hooks/useIsInsideTabs';

/** Enables pull to refresh; the indicator shows until the promise settles. */
export type RefreshHandler = () => Promise<unknown>;

/** The padding, keyboard and refresh behaviour that every screen's scroll container shares. */
export function useScreenScrollProps(onRefresh?: RefreshHandler): ScrollViewProps {
  const colors = useColors();
  const bottomMargin = useBottomMargin();
  const isInsideTabs = useIsInsideTabs();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SPACING.gutter,
      paddingBottom: bottomMargin + SPACING.lg + (isInsideTabs ? SIZES.tabBar : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
