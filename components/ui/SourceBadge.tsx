import type { ReactElement } from 'react';

import { SOURCE_TONES } from '@/constants/sources';
import type { Source } from '@/integrations/api/generated';

import { Badge } from './Badge';

export function SourceBadge({ source }: { source: Source }): ReactElement {
  return <Badge label={source} tone={SOURCE_TONES[source]} />;
}
