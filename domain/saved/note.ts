export const MAX_NOTE_LENGTH = 200;

/** Returns `draft` as it is stored: trimmed, with decomposed Hangul composed into syllables. */
export function normalizeNote(draft: string): string {
  return draft.trim().normalize('NFC');
}

/** Counts code points, so that an emoji is one character. */
export function getNoteLength(draft: string): number {
  return [...normalizeNote(draft)].length;
}

export function isNoteTooLong(draft: string): boolean {
  return getNoteLength(draft) > MAX_NOTE_LENGTH;
}
