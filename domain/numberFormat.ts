import floor from 'lodash/floor';

import type { Share } from '@/integrations/api/generated';

import type { Language } from './language';

// Korean and English group digits and write decimals alike.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');
const PERCENT_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

const MIN_COMPACT_COUNT = 10_000;

// Hermes on iOS does not implement `notation: 'compact'`.
function getCompactUnit(count: number, language: Language): { size: number; suffix: string } {
  if (language === 'ko') return { size: 10_000, suffix: '만' };
  return count < 1_000_000 ? { size: 1000, suffix: 'K' } : { size: 1_000_000, suffix: 'M' };
}

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/**
 * Abbreviates from 10,000 up, with one decimal below ten units: 7.9만, 106만, 79K, 1.1M.
 * Rounds down, so that a part never reads as more than the exact total beside it.
 */
export function formatCompactCount(count: number, language: Language): string {
  if (count < MIN_COMPACT_COUNT) return formatCount(count);
  const { size, suffix } = getCompactUnit(count, language);
  return formatCount(floor(count / size, count < 10 * size ? 1 : 0)) + suffix;
}

/** `percent` is on a scale of 0 to 100. */
export function formatPercent(percent: number): string {
  return `${PERCENT_FORMAT.format(percent)}%`;
}

/** A share that has records but rounds to zero would read as none. */
export function formatShare({ count, share }: Share): string {
  return share === 0 && count > 0 ? '<0.1%' : formatPercent(share);
}
