import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomOverlay } from '@/components/ui/BottomOverlay';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { TabButton, type TabName } from './TabButton';

type Props = BottomTabBarProps & { badgedTab: TabName | null };

/** Floats over the screen's content, and hides while the keyboard is up. */
export function TabBar({ state, navigation, badgedTab }: Props): ReactElement | null {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  if (keyboardHeight > 0) return null;

  return (
    <BottomOverlay>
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
