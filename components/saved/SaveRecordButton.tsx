import type { ReactElement } from 'react';

import { useSaveFeedback } from '@/hooks/useSaveFeedback';
import type { CertificationDetail } from '@/integrations/api/generated';
import { removeSavedRecord, saveRecord, useSavedRecord } from '@/stores/savedRecordsStore';

import { BookmarkButton } from './BookmarkButton';

export function SaveRecordButton({ record }: { record: CertificationDetail }): ReactElement {
  const saved = useSavedRecord(record.id);
  const { reportSave, reportRemoval } = useSaveFeedback('records');

  function toggleSaved(): void {
    if (saved) reportRemoval(removeSavedRecord(saved));
    else reportSave(saveRecord(record));
  }

  return <BookmarkButton segment="records" isSaved={saved !== undefined} onPress={toggleSaved} />;
}
