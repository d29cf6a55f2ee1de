import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NoteSheet } from '@/components/saved/NoteSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import type { SavedRecord } from '@/domain/saved/savedRecord';
import { useNoteSheet } from '@/hooks/useNoteSheet';

export function NoteCard({ saved }: { saved: SavedRecord }): ReactElement {
  const { note } = useMessages().saved;
  const { editor, openEditor } = useNoteSheet();
  const hasNote = saved.note !== '';
  return (
    <Card isPadded={false}>
      <Pressable onPress={() => openEditor(saved)} style={styles.row}>
        <Icon name="create-outline" />
        <Text variant="rowText" color={hasNote ? 'textBody' : 'textSecondary'} style={styles.note}>
          {hasNote ? saved.note : note.empty}
        </Text>
        <Text variant="small" weight="semiBold" color="accent">
          {hasNote ? note.edit : note.add}
        </Text>
      </Pressable>
      {editor && <NoteSheet key={editor.draftId} {...editor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.rowPadding },
  note: { flex: 1 },
});
