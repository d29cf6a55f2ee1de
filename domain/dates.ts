/**
 * The Korea Standard Time calendar. A date is `YYYY-MM-DD`, and no result depends on the device's
 * time zone. KST has no daylight saving time, so a fixed offset is exact.
 */

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const KST_OFFSET_MS = 9 * HOUR_MS;

/** A `Date`, epoch milliseconds, or an ISO 8601 timestamp with an offset. */
export type Instant = Date | number | string;

function toKstIsoString(instant: Instant): string {
  return new Date(new Date(instant).getTime() + KST_OFFSET_MS).toISOString();
}

export function getKstDate(instant: Instant): string {
  return toKstIsoString(instant).slice(0, 10);
}

/** Returns `HH:mm` on a 24-hour clock. */
export function getKstTime(instant: Instant): string {
  return toKstIsoString(instant).slice(11, 16);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
