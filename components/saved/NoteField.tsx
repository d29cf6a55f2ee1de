import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { getNoteLength, isNoteTooLong, MAX_NOTE_LENGTH } from '@/domain/saved/note';

type Props = { value: string; onChangeText: (text: string) => void; autoFocus: boolean };

/** The input has no `maxLength`, which would interrupt Hangul composition at the limit. */
export function NoteField(inputProps: Props): ReactElement {
  const styles = useStyles();
  const { note } = useMessages().saved;
  const isTooLong = isNoteTooLong(inputProps.value);
  const hintColor = isTooLong ? 'danger' : 'textSecondary';
  return (
    <>
      <View style={[styles.field, isTooLong && styles.invalid]}>
        <TextInput
          multiline
          accessibilityLabel={note.title}
          placeholder={note.placeholder}
          textAlignVertical="top"
          style={styles.input}
          {...inputProps}
        />
      </View>
      <View style={styles.hints}>
        <Text aria-live="polite" variant="caption" color={hintColor} style={styles.hint}>
          {isTooLong ? note.tooLong : note.privacy}
        </Text>
        <Text variant="caption" color={hintColor} isTabular>
          {`${getNoteLength(inputProps.value)}/${MAX_NOTE_LENGTH}`}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { height: SIZES.textArea },
  field: {
    marginTop: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.danger },
  hints: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  hint: { flex: 1 },
}));
