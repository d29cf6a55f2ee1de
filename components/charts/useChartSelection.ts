import { useState } from 'react';

export type ChartSelection = {
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
};

/** Holds the selection by `keyName`, so that it follows its item when `items` changes. */
export function useChartSelection<Item>(
  items: readonly Item[],
  keyName: keyof Item,
): ChartSelection & { selectedItem: Item | undefined } {
  const [selectedKey, setSelectedKey] = useState<unknown>();
  const selectedItem = items.find((item) => item[keyName] === selectedKey);
  return {
    selectedItem,
    selectedIndex: selectedItem ? items.indexOf(selectedItem) : null,
    onSelect: (index) => setSelectedKey(index === null ? undefined : items[index]?.[keyName]),
  };
}
