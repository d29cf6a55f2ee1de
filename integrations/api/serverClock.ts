/** The server decides which records are new, so a visit is timed by its clock, not the device's. */
let offsetMs = 0;

/** `dateHeader` is the HTTP `Date` of a reply that has just arrived. */
export function syncServerClock(dateHeader: unknown): void {
  const serverTime = Date.parse(String(dateHeader));
  if (!Number.isNaN(serverTime)) offsetMs = serverTime - Date.now();
}

/** Errs early, because `Date` is truncated to seconds and older than its arrival. */
export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}
