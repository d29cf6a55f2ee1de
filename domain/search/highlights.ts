/** Locates, in a record's own spelling, what the server matched in normalized text. */
import type { TextRange } from '@/domain/textRanges';

import { mapNormalizedText, normalizeText } from './normalization';

/** Returns the range of each occurrence in `text` of each normalized term. */
export function findTermRanges(text: string | null, terms: readonly string[]): TextRange[] {
  if (text === null || terms.length === 0) return [];
  const { normalizedText, sourceRanges } = mapNormalizedText(text);
  return sourceRanges.flatMap(({ start }, index) =>
    terms.flatMap((term) => {
      const lastRange = sourceRanges[index + term.length - 1];
      return lastRange && normalizedText.startsWith(term, index)
        ? { start, end: lastRange.end }
        : [];
    }),
  );
}

/** Returns the characters of `text` that differ from those at the same position in `typedText`. */
export function findDifferingRanges(text: string, typedText: string): TextRange[] {
  const { normalizedText, sourceRanges } = mapNormalizedText(text);
  const normalizedTypedText = normalizeText(typedText);
  if (normalizedText.length !== normalizedTypedText.length) return [];
  return sourceRanges.filter((_, index) => normalizedText[index] !== normalizedTypedText[index]);
}
