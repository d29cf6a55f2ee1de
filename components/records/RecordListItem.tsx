import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';

import { openRecord } from '@/components/navigation/links';
import type { CertificationItem } from '@/integrations/api/generated';

import { RecordRow, type RecordRowOptions } from './RecordRow';

/** The props of every container of record rows. */
export type RecordCollectionProps<Item extends CertificationItem> = {
  records: readonly Item[];
  getRowOptions?: (record: Item, index: number) => RecordRowOptions;
  /** Called before Detail opens. A new function re-renders every row. */
  onOpenRecord?: (record: CertificationItem) => void;
};

type Props = RecordRowOptions & {
  record: CertificationItem;
  onOpen?: (record: CertificationItem) => void;
};

/** A row that opens Detail. Props compare by value, because lists rebuild the highlight ranges. */
export const RecordListItem = memo(function RecordListItem({
  onOpen,
  ...rowProps
}: Props): ReactElement {
  function handlePress(): void {
    onOpen?.(rowProps.record);
    openRecord(rowProps.record.id);
  }

  return <RecordRow {...rowProps} onPress={handlePress} />;
}, isEqual);
