import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatters, useMessages, type Formatters } from '@/contexts/LanguageContext';
import { joinLines, joinPhrases } from '@/domain/phrases';
import { getRecordSubtitle, getRecordTitle } from '@/domain/recordTitle';
import type { CertificationDetail } from '@/integrations/api/generated';
import type { Messages } from '@/locales/ko';
import { showToast } from '@/stores/toastStore';

import { getStatusTitle } from './statusTitle';

function buildShareText(
  record: CertificationDetail,
  messages: Messages,
  { formatDate }: Formatters,
): string {
  const { fields, recall } = messages.detail;
  const status = joinPhrases([record.isRecalled && recall.title, getStatusTitle(record, messages)]);
  return joinLines([
    `[${record.source}] ${getRecordTitle(record)}`,
    getRecordSubtitle(record),
    `${fields.certNumber}: ${record.certNumber}`,
    record.companyName && `${fields.company}: ${record.companyName}`,
    `${fields.certDate}: ${formatDate(record.certDate)}`,
    `${fields.status}: ${status}`,
    record.officialUrl,
  ]);
}

export function ShareButton({ record }: { record: CertificationDetail }): ReactElement {
  const messages = useMessages();
  const formatters = useFormatters();

  function shareRecord(): void {
    Share.share({ message: buildShareText(record, messages, formatters) }).catch(() =>
      showToast({ message: messages.detail.shareFailed }),
    );
  }

  return <IconButton icon="share-outline" label={messages.detail.share} onPress={shareRecord} />;
}
