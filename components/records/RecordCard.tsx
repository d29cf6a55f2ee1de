import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/DividedCard';
import type { CertificationItem } from '@/integrations/api/generated';

import { RecordListItem, type RecordCollectionProps } from './RecordListItem';

/** A few records inside a scroll view. Use `RecordList` for a list without a small bound. */
export function RecordCard<Item extends CertificationItem>({
  records,
  getRowOptions,
  onOpenRecord,
}: RecordCollectionProps<Item>): ReactElement {
  return (
    <DividedCard>
      {records.map((record, index) => (
        <RecordListItem
          key={record.id}
          record={record}
          onOpen={onOpenRecord}
          {...getRowOptions?.(record, index)}
        />
      ))}
    </DividedCard>
  );
}
