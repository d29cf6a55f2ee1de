/** Returns the first `count` items. A pinned item beyond them replaces the last one. */
export function selectCollapsedItems<Item>(
  items: Item[],
  count: number,
  isPinned: (item: Item) => boolean = () => false,
): Item[] {
  const pinnedItem = items.slice(count).find(isPinned);
  if (pinnedItem === undefined) return items.slice(0, count);
  return [...items.slice(0, count - 1), pinnedItem];
}
