import { formatCount } from '@/domain/numberFormat';

/** Joins a count and a noun: "1 record", "1,200 records". Hermes has no Intl.PluralRules. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
