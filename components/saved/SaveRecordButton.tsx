import { useRef, type ReactElement } from 'react';

import { useSaveFeedback } from '@/hooks/useSaveFeedback';
import type { CertificationDetail } from '@/integrations/api/generated';
import { removeSavedRecord, saveRecord, useSavedRecord } from '@/stores/savedRecordsStore';

import { BookmarkButton } from './BookmarkButton';

export function SaveRecordButton({ record }: { record: CertificationDetail }): ReactElement {
  const saved = useSavedRecord(record.id);
  const { reportSave, reportRemoval } = useSaveFeedback('records');
  // Saving again replaces the Undo toast, so it has to restore the note as Undo would.
  const removedNoteRef = useRef('');

  function toggleSaved(): void {
    if (saved) {
      removedNoteRef.current = saved.note;
      reportRemoval(removeSavedRecord(saved));
    } else {
      reportSave(saveRecord(record, removedNoteRef.current));
    }
  }

  return <BookmarkButton segment="records" isSaved={saved !== undefined} onPress={toggleSaved} />;
}
