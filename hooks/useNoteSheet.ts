import { useCallback, useState } from 'react';

import type { SavedRecord } from '@/domain/saved/savedRecord';

type EditorState = {
  /** Changes on each opening. As the sheet's `key`, it discards the previous draft. */
  draftId: number;
  /** Outlives `isVisible`, so that the sheet keeps its content while it closes. */
  saved: SavedRecord;
  isVisible: boolean;
};

type NoteSheetControls = {
  editor: (EditorState & { onClose: () => void }) | null;
  openEditor: (saved: SavedRecord) => void;
};

export function useNoteSheet(): NoteSheetControls {
  const [state, setState] = useState<EditorState | null>(null);
  const openEditor = useCallback((saved: SavedRecord) => {
    setState((previous) => ({ draftId: (previous?.draftId ?? 0) + 1, saved, isVisible: true }));
  }, []);
  const editor = state && { ...state, onClose: () => setState({ ...state, isVisible: false }) };
  return { editor, openEditor };
}
