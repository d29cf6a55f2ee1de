import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { STATUS_REASON_TONES } from '@/constants/statuses';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { joinLines } from '@/domain/phrases';
import type { CertificationDetail, StatusReason } from '@/integrations/api/generated';

import { getStatusTitle } from './statusTitle';

const STATUS_REASON_ICONS: Record<StatusReason, IconName> = {
  amended: 'information-circle',
  expired: 'time',
  sanctioned: 'alert-circle',
  unknown: 'help-circle',
  revoked: 'close-circle',
  surrendered: 'close-circle',
};

export function StatusBanner({ record }: { record: CertificationDetail }): ReactElement {
  const messages = useMessages();
  const { formatRelativeDateTime } = useFormatters();
  const { detail } = messages;
  const { statusReason, agencyStatus } = record;
  const freshness = record.isFromFile
    ? detail.fromFile
    : detail.lastChecked(formatRelativeDateTime(record.updatedAt));
  const lines = [
    record.isRecalled && !statusReason && detail.recall.appliesDespiteStatus,
    statusReason && detail.statusExplanations[statusReason],
    agencyStatus && detail.agencyStatus(agencyStatus),
    freshness,
  ];
  return (
    <Banner
      tone={statusReason ? STATUS_REASON_TONES[statusReason] : 'success'}
      icon={statusReason ? STATUS_REASON_ICONS[statusReason] : 'checkmark-circle'}
      title={getStatusTitle(record, messages)}
      message={joinLines(lines)}
    />
  );
}
