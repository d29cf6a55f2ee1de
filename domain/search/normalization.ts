/** The server's text normalization, with the offsets that lead back to the original text. */
import memoize from 'lodash/memoize';

import type { TextRange } from '@/domain/textRanges';

const IGNORED_CHARACTERS = /[\p{White_Space}\p{Dash}\p{Default_Ignorable_Code_Point}]/gu;

// A character with the combining marks, or the Hangul vowel and final, that NFKC joins to it.
const CLUSTER = /[^][\p{Mark}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

/** Folds width, case and quotes, then removes white space, dashes and zero-width characters. */
export function normalizeText(text: string): string {
  // JavaScript has no case folding. Passing through upper case folds ß to ss, as it does.
  return text
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(IGNORED_CHARACTERS, '');
}

// On Hermes, each `normalize` is a call into the platform.
const normalizeCluster = memoize(normalizeText);

type MappedText = {
  normalizedText: string;
  /** For each UTF-16 unit of `normalizedText`, the range of the original text that produced it. */
  sourceRanges: TextRange[];
};

export function mapNormalizedText(text: string): MappedText {
  let normalizedText = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER)) {
    normalizedText += normalizeCluster(cluster);
    while (sourceRanges.length < normalizedText.length) {
      sourceRanges.push({ start, end: start + cluster.length });
    }
  }
  return { normalizedText, sourceRanges };
}
