import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CardRow } from './CardRow';
import { useScreenScrollProps, type RefreshHandler } from './useScreenScrollProps';

export type ListOptions = {
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
  onEndReached?: () => void;
  onRefresh?: RefreshHandler;
  /** The list returns to the top when this changes. */
  scrollResetKey?: string;
  testID?: string;
};

type Props<Item> = ListOptions & {
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
};

/** A screen's virtualized list, with its rows grouped in one card. */
export function CardList<Item>({
  items,
  renderRow,
  header,
  footer,
  emptyState,
  onRefresh,
  scrollResetKey,
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const scrollProps = useScreenScrollProps(onRefresh);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardRow>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReachedThreshold={1}
      {...scrollProps}
      {...listProps}
    />
  );
}
