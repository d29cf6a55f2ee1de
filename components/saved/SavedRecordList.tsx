import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import { CardList } from '@/components/ui/CardList';
import { getRecordChange } from '@/domain/saved/savedRecord';
import { useNoteSheet } from '@/hooks/useNoteSheet';
import { useSavedRefresh } from '@/hooks/useSavedRefresh';
import { useSavedRecordsStore } from '@/stores/savedRecordsStore';

import { NoteSheet } from './NoteSheet';
import { SavedEmptyState } from './SavedEmptyState';
import { SavedRecordRow } from './SavedRecordRow';

export function SavedRecordList(): ReactElement {
  const records = useSavedRecordsStore((state) => state.records);
  const refresh = useSavedRefresh();
  const { editor, openEditor } = useNoteSheet();
  const [changedRecords, otherRecords] = partition(records, getRecordChange);
  return (
    <>
      <CardList
        testID="saved-records"
        items={[...changedRecords, ...otherRecords]}
        keyExtractor={(saved) => saved.certId}
        renderRow={(saved) => <SavedRecordRow saved={saved} onPress={openEditor} />}
        emptyState={<SavedEmptyState segment="records" />}
        onRefresh={refresh}
      />
      {editor && <NoteSheet key={editor.draftId} {...editor} hasDetailLink />}
    </>
  );
}
