import memoize from 'lodash/memoize';

import { LANGUAGES } from '@/domain/language';
import { normalizeText } from '@/domain/search/normalization';

import { getCountryName } from './countries';

const TRAILING_FINAL_CONSONANT = /[\u11A8-\u11C2]$/;

// In NFD, a syllable that is still being typed is a prefix of the finished one.
function decomposeText(text: string): string {
  return normalizeText(text).normalize('NFD');
}

// On Hermes, each `normalize` is a call into the platform.
const listDecomposedNames = memoize((code: string) =>
  LANGUAGES.map((language) => decomposeText(getCountryName(code, language))),
);

function filterByName(codes: readonly string[], decomposedText: string): string[] {
  return codes.filter((code) =>
    listDecomposedNames(code).some((name) => name.includes(decomposedText)),
  );
}

/** Returns those of `codes` whose name, in any of the app's languages, contains `text`. */
export function searchCountries(codes: readonly string[], text: string): string[] {
  const typedText = decomposeText(text);
  const matches = filterByName(codes, typedText);
  if (matches.length > 0) return matches;
  // A Korean keyboard joins the next syllable's consonant to this one: 벹 on the way to 베트남.
  return filterByName(codes, typedText.replace(TRAILING_FINAL_CONSONANT, ''));
}
