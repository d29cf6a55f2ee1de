export const STORAGE_KEY_PREFIX = 'certradar:';

/** Raised when a stored format changes, so that one version never overwrites another's data. */
const STORAGE_VERSION = 1;

export function getStorageKey(storeName: string): string {
  return `${STORAGE_KEY_PREFIX}${storeName}:v${STORAGE_VERSION}`;
}
