import { useState, type ReactElement } from 'react';

import { useMessages } from '@/contexts/LanguageContext';
import { selectCollapsedItems } from '@/domain/collapsedItems';

import { SectionHeader } from './SectionHeader';

type Props<Item> = {
  title: string;
  items: Item[];
  collapsedCount: number;
  /** Matches the one item that stays visible while the section is collapsed. */
  isPinned?: (item: Item) => boolean;
  renderItems: (visibleItems: Item[]) => ReactElement;
};

/** Shows `collapsedCount` items until it is expanded, and nothing when there are none. */
export function CollapsibleSection<Item>({
  title,
  items,
  collapsedCount,
  isPinned,
  renderItems,
}: Props<Item>): ReactElement | null {
  const { common } = useMessages();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? common.showFewer : common.seeAll,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={title}
        action={items.length > collapsedCount ? toggleAction : undefined}
      />
      {renderItems(isExpanded ? items : selectCollapsedItems(items, collapsedCount, isPinned))}
    </>
  );
}
