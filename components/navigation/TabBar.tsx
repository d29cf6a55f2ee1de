import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomOverlay } from '@/components/ui/BottomOverlay';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useBottomMargin } from '@/hooks/useBottomMargin';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { TabButton, type TabName } from './TabButton';

type Props = BottomTabBarProps & { badgedTab: TabName | null };

/** Floats over the screen's content, and hides while the keyboard is up. */
export function TabBar({ state, navigation, badgedTab }: Props): ReactElement | null {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  const bottomMargin = useBottomMargin();
  if (keyboardHeight > 0) return null;

  return (
    <BottomOverlay>
      <View style={[styles.backdrop, { bottom: -bottomMargin }]} />
      <View accessibilityRole="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            hasBadge={route.name === badgedTab}
            onPress={() => {
              // `useScrollToTop` listens for this event on the selected tab.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </BottomOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the strip of content that would show between the bar and the screen's edge.
  backdrop: {
    position: 'absolute',
    top: SIZES.tabBar / 2,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    height: SIZES.tabBar,
    borderRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 ${SPACING.xs}px ${SPACING.lg}px ${colors.shadow}`,
  },
}));
