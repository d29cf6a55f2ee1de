/** A search kept on the device, and the rules for which of its records are new. */
import { z } from 'zod';

import type { CertificationItem, SearchCriteria } from '@/integrations/api/generated';

import { buildCriteria, searchSchema } from './search';

export const MAX_SAVED_SEARCHES = 20;

export const savedSearchSchema = searchSchema.extend({ lastSeenAt: z.iso.datetime() });

export type SavedSearch = z.infer<typeof savedSearchSchema>;

export function buildNewRecordCriteria(saved: SavedSearch): SearchCriteria {
  return { ...buildCriteria(saved), collectedAfter: saved.lastSeenAt };
}

/** An imported or backfilled record has no `discoveredAt`, and is never new. */
export function isNewRecord({ discoveredAt }: CertificationItem, lastSeenAt: string): boolean {
  return discoveredAt !== null && Date.parse(discoveredAt) >= Date.parse(lastSeenAt);
}

/**
 * Returns the `lastSeenAt` of a visit that loaded `records`. It is later than each of them, even
 * when `loadedAt`, an estimate of the server's time, is not.
 */
export function getVisitTime(loadedAt: number, records: CertificationItem[]): string {
  // The added millisecond covers the server's microseconds, which `Date.parse` drops.
  const discoveryTimes = records.flatMap(({ discoveredAt }) =>
    discoveredAt === null ? [] : Date.parse(discoveredAt) + 1,
  );
  return new Date(Math.max(loadedAt, ...discoveryTimes)).toISOString();
}
