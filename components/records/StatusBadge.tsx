import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { STATUS_REASON_TONES } from '@/constants/statuses';
import { useMessages } from '@/contexts/LanguageContext';
import type { StatusReason } from '@/integrations/api/generated';

export function StatusBadge({ reason }: { reason: StatusReason }): ReactElement {
  const messages = useMessages();
  return <Badge label={messages.common.statusReasons[reason]} tone={STATUS_REASON_TONES[reason]} />;
}
