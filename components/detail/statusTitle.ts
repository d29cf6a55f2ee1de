import type { CertificationItem } from '@/integrations/api/generated';
import type { Messages } from '@/locales/ko';

export function getStatusTitle(
  { source, statusReason }: CertificationItem,
  { detail }: Messages,
): string {
  return statusReason ? detail.statuses[statusReason] : detail.activeStatuses[source];
}
