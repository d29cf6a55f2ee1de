import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import { type Sort, SORTS } from '@/domain/search/search';

type Props = { value: Sort; onChange: (sort: Sort) => void };

export function SortSwitch({ value, onChange }: Props): ReactElement {
  const messages = useMessages().search.results;
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={messages.sort} style={styles.group}>
      {SORTS.map((sort) => (
        <Pressable
          key={sort}
          accessibilityRole="radio"
          aria-checked={sort === value}
          onPress={() => onChange(sort)}
          style={styles.option}
        >
          <Text
            variant="small"
            weight={sort === value ? 'bold' : 'regular'}
            color={sort === value ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          >
            {messages.sorts[sort]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
});
