import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

const TAB_ICONS = {
  index: 'home',
  search: 'search',
  statistics: 'stats-chart',
  saved: 'bookmark',
} as const;

export type TabName = keyof typeof TAB_ICONS;

type Props = { name: TabName; isSelected: boolean; hasBadge: boolean; onPress: () => void };

export function TabButton({ name, isSelected, hasBadge, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { common } = useMessages();
  const label = common.tabs[name];
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Pressable
      accessibilityRole="tab"
      accessibilityLabel={hasBadge ? `${label}, ${common.tabHasUpdates}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size="lg"
          color={color}
        />
        {hasBadge && <View style={styles.badge} />}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'semiBold'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -SIZES.indicator,
    right: -SIZES.dot / 2,
    width: SIZES.dot,
    height: SIZES.dot,
    borderRadius: RADII.round,
    backgroundColor: colors.danger,
  },
}));
