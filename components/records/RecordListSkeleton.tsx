import type { ReactElement } from 'react';

import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { RADII } from '@/constants/radii';

export function RecordListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <ListSkeleton rowCount={rowCount} avatarRadius={RADII.control} lineWidths={['78%', '42%']} />
  );
}
