import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openRecord } from '@/components/navigation/links';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/contexts/LanguageContext';
import { getRecordTitle } from '@/domain/recordTitle';
import { isNoteTooLong, normalizeNote } from '@/domain/saved/note';
import { getRecordChange, type SavedRecord } from '@/domain/saved/savedRecord';
import { playSuccessHaptic } from '@/integrations/haptics';
import { setRecordNote } from '@/stores/savedRecordsStore';

import { NoteField } from './NoteField';
import { RowCallout } from './RowCallout';

type Props = {
  saved: SavedRecord;
  isVisible: boolean;
  onClose: () => void;
  hasDetailLink?: boolean;
};

export function NoteSheet({
  saved,
  isVisible,
  onClose,
  hasDetailLink = false,
}: Props): ReactElement {
  const { note, changes } = useMessages().saved;
  const [draft, setDraft] = useState(saved.note);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isTooLong = isNoteTooLong(draft);
  const change = getRecordChange(saved);

  function requestClose(): void {
    if (normalizeNote(draft) === saved.note) onClose();
    // Dismissing the question returns to the draft.
    else setIsConfirmingDiscard(!isConfirmingDiscard);
  }

  function saveDraft(onSaved: () => void): void {
    setRecordNote(saved.certId, draft);
    onClose();
    onSaved();
  }

  const discardButtons = (
    <>
      <Button
        size="md"
        variant="secondary"
        label={note.keepEditing}
        onPress={() => setIsConfirmingDiscard(false)}
        style={styles.button}
      />
      <Button
        size="md"
        variant="danger"
        label={note.discard}
        onPress={onClose}
        style={styles.button}
      />
    </>
  );
  const editButtons = (
    <>
      {hasDetailLink && (
        <Button
          size="md"
          variant="secondary"
          label={note.openDetail}
          isDisabled={isTooLong}
          onPress={() => saveDraft(() => openRecord(saved.certId))}
          style={styles.button}
        />
      )}
      <Button
        size="md"
        label={note.save}
        isDisabled={isTooLong}
        onPress={() => saveDraft(playSuccessHaptic)}
        style={styles.button}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={isConfirmingDiscard ? note.discardQuestion : note.title}
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardButtons : editButtons}
    >
      <Text variant="rowTitle" numberOfLines={1}>
        {getRecordTitle(saved.snapshot)}
      </Text>
      {change && <RowCallout variant="change" text={changes[change]} />}
      <NoteField value={draft} onChangeText={setDraft} autoFocus={!hasDetailLink} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
