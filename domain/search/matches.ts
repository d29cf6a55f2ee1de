/** Explains why a record is in a reply: which of its values match, and where. */
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import type { TextRange } from '@/domain/textRanges';
import type { CertificationItem } from '@/integrations/api/generated';

import { findDifferingRanges, findTermRanges } from './highlights';
import { normalizeText } from './normalization';

const ROW_FIELDS = ['modelName', 'productName', 'companyName'] as const;

type HiddenValue = { field: 'derivedModel' | 'manufacturer' | 'certNumber'; text: string };

export type RecordMatch = {
  highlights?: Record<(typeof ROW_FIELDS)[number], TextRange[]>;
  /** A matching value that a row does not otherwise show. */
  hiddenMatch?: HiddenValue & { ranges: TextRange[] };
};

function findHiddenMatch(record: CertificationItem, terms: string[]): RecordMatch['hiddenMatch'] {
  const values: HiddenValue[] = [
    ...record.derivedModels.map((text) => ({ field: 'derivedModel' as const, text })),
    { field: 'manufacturer', text: record.manufacturer ?? '' },
    { field: 'certNumber', text: record.certNumber },
  ];
  const matches = values
    .map((value) => ({ ...value, ranges: findTermRanges(value.text, terms) }))
    .filter(({ ranges }) => ranges.length > 0);
  return maxBy(matches, ({ ranges }) => sumBy(ranges, ({ start, end }) => end - start));
}

/** `terms` are the normalized words of `query`, with the aliases and synonyms that were added. */
export function explainMatch(
  record: CertificationItem,
  query: string,
  terms: string[],
): RecordMatch {
  const rowTexts = ROW_FIELDS.map((field) => normalizeText(record[field] ?? ''));
  const missingTerms = terms.filter((term) => !rowTexts.some((text) => text.includes(term)));
  // Added terms are alternatives, so a row that shows a match only has to account for typed ones.
  const unexplainedTerms =
    missingTerms.length === terms.length
      ? terms
      : missingTerms.filter((term) => normalizeText(query).includes(term));
  return {
    highlights: {
      modelName: findTermRanges(record.modelName, terms),
      productName: findTermRanges(record.productName, terms),
      companyName: findTermRanges(record.companyName, terms),
    },
    hiddenMatch: findHiddenMatch(record, unexplainedTerms),
  };
}

export function explainExactNumber({ certNumber: text }: CertificationItem): RecordMatch {
  return { hiddenMatch: { field: 'certNumber', text, ranges: [{ start: 0, end: text.length }] } };
}

/** Returns the longest normalized model of `record` that the retail code `typedText` starts with. */
export function findModelPrefix(record: CertificationItem, typedText: string): string | undefined {
  const models = [record.modelName ?? '', ...record.derivedModels].map(normalizeText);
  const prefixes = models.filter((model) => model && normalizeText(typedText).startsWith(model));
  return maxBy(prefixes, 'length');
}

/** A similar record has the model that `typedText` starts with, or a number that looks like it. */
export function explainSimilarity(record: CertificationItem, typedText: string): RecordMatch {
  const model = findModelPrefix(record, typedText);
  if (model) return explainMatch(record, model, [model]);
  const text = record.certNumber;
  return {
    hiddenMatch: { field: 'certNumber', text, ranges: findDifferingRanges(text, typedText) },
  };
}
