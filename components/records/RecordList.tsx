import type { ReactElement } from 'react';

import { CardList, type ListOptions } from '@/components/ui/CardList';
import type { CertificationItem } from '@/integrations/api/generated';

import { RecordListItem, type RecordCollectionProps } from './RecordListItem';

/** A virtualized list of records that scrolls a whole screen. */
export function RecordList<Item extends CertificationItem>({
  records,
  getRowOptions,
  onOpenRecord,
  ...listOptions
}: RecordCollectionProps<Item> & ListOptions): ReactElement {
  return (
    <CardList
      testID="record-list"
      items={records}
      keyExtractor={(record) => record.id}
      renderRow={(record, index) => (
        <RecordListItem record={record} onOpen={onOpenRecord} {...getRowOptions?.(record, index)} />
      )}
      {...listOptions}
    />
  );
}
