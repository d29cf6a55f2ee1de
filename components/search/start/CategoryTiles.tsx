import chunk from 'lodash/chunk';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categories';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import { useSearchActions } from '@/contexts/SearchContext';
import { createFilters } from '@/domain/search/filters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Category } from '@/integrations/api/generated';
import { zCategory } from '@/integrations/api/generated/zod.gen';

const FEATURED_CATEGORIES: Category[] = [
  'phone',
  'laptop',
  'audio',
  'wearable',
  'power',
  'battery',
  'appliance',
  'toy',
];
const CATEGORIES = union(FEATURED_CATEGORIES, zCategory.options);
const COLLAPSED_ROW_COUNT = 2;

type TileProps = { category: Category; width: DimensionValue };

function CategoryTile({ category, width }: TileProps): ReactElement {
  const { common } = useMessages();
  const { loadListing } = useSearchActions();
  return (
    <Pressable
      onPress={() => loadListing(createFilters({ categories: [category] }))}
      style={[styles.button, { width }]}
    >
      <Card isPadded={false} style={styles.tile}>
        <Icon name={CATEGORY_ICONS[category]} size="lg" color="accent" />
        <Text
          variant="small"
          weight="semiBold"
          color="textBody"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        >
          {common.categories[category]}
        </Text>
      </Card>
    </Pressable>
  );
}

export function CategoryTiles(): ReactElement {
  const messages = useMessages().search;
  const columnCount = useIsCompactLayout() ? 3 : 4;
  return (
    <CollapsibleSection
      title={messages.categories}
      items={CATEGORIES}
      collapsedCount={COLLAPSED_ROW_COUNT * columnCount}
      renderItems={(categories) => (
        <View style={styles.grid}>
          {chunk(categories, columnCount).map((rowCategories, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {rowCategories.map((category) => (
                <CategoryTile key={category} category={category} width={`${100 / columnCount}%`} />
              ))}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.cardGap / 2 },
  row: { flexDirection: 'row' },
  button: { padding: SPACING.cardGap / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
});
