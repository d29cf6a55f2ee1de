import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openResults } from '@/components/navigation/searchLinks';
import { Avatar } from '@/components/ui/Avatar';
import { DividedCard } from '@/components/ui/DividedCard';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categories';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import type { SearchFilters } from '@/domain/search/filters';
import { formatChangePercent } from '@/domain/statistics';
import type { GrowingCategory } from '@/integrations/api/generated';

type Props = { categories: readonly GrowingCategory[]; filters: Partial<SearchFilters> };

export function GrowingCategories({ categories, filters }: Props): ReactElement | null {
  const { common, statistics } = useMessages();
  if (categories.length === 0) return null;
  return (
    <>
      <SectionHeader title={statistics.growingCategories} />
      <DividedCard>
        {categories.map(({ key, count, previousCount, changePercent }) => (
          <Pressable
            key={key}
            testID="growing-category"
            onPress={() => openResults({ ...filters, categories: [key] })}
            style={styles.row}
          >
            <Avatar icon={CATEGORY_ICONS[key]} />
            <View style={styles.name}>
              <Text variant="rowTitle">{common.categories[key]}</Text>
              <Text variant="small">{statistics.growth(previousCount, count)}</Text>
            </View>
            <View>
              <Text variant="rowTitle" color="accent" align="right">
                {`+${formatCount(count - previousCount)}`}
              </Text>
              {changePercent !== null && (
                <Text variant="small" align="right">
                  {formatChangePercent(changePercent)}
                </Text>
              )}
            </View>
          </Pressable>
        ))}
      </DividedCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  name: { flex: 1 },
});
