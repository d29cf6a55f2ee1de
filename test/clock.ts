const HOUR_MS = 3_600_000;

/** The time at which every screen test starts: a Friday afternoon in Korea. */
export const NOW = '2027-01-08T16:30:00+09:00';
export const TODAY = '2027-01-08';

export function subtractHours(timestamp, hourCount) {
  return new Date(Date.parse(timestamp) - hourCount * HOUR_MS).toISOString();
}
