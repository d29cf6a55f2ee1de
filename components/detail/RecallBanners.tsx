import type { ReactElement } from 'react';

import { RecallBanner } from '@/components/records/RecallBanner';
import { Banner } from '@/components/ui/Banner';
import { useMessages } from '@/contexts/LanguageContext';
import type { CertificationDetail } from '@/integrations/api/generated';

export function RecallBanners({ record }: { record: CertificationDetail }): ReactElement {
  const messages = useMessages();
  // A background refresh sets a snapshot's `isRecalled` without fetching the notice.
  const isNoticeMissing = record.isRecalled && record.recalls.length === 0;
  return (
    <>
      {isNoticeMissing && (
        <Banner tone="danger" icon="warning" title={messages.detail.recall.title} />
      )}
      {record.recalls.map((recall) => (
        <RecallBanner key={recall.id} recall={recall} />
      ))}
      {record.otherRevisionRecalls.map((recall) => (
        <RecallBanner key={recall.id} recall={recall} isOtherRevision />
      ))}
    </>
  );
}
