import type { SourceSummary } from '@/integrations/api/generated';

const MAX_SYNC_AGE_MS = 36 * 60 * 60 * 1000;
const WEEKEND_DAY_INDEXES = [0, 6];

/** Returns the sources with no successful daily run in the 36 hours before `nowMs`. */
export function findDelayedSources(sources: SourceSummary[], nowMs: number): SourceSummary[] {
  return sources.filter(
    ({ lastSyncedAt }) =>
      lastSyncedAt === null || nowMs - Date.parse(lastSyncedAt) > MAX_SYNC_AGE_MS,
  );
}

/** The agencies register almost nothing on a weekend, so a count of 0 is then no sign of delay. */
export function isWeekend(date: string): boolean {
  return WEEKEND_DAY_INDEXES.includes(new Date(date).getUTCDay());
}
