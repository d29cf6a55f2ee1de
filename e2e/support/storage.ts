import type { Page } from '@playwright/test';

import { getStorageKey } from '@/stores/persistence/storageKeys';

/** Makes the persisted store called `storeName` hold `state` each time that the page loads. */
export async function seedStore(page: Page, storeName: string, state: object) {
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: getStorageKey(storeName),
    value: JSON.stringify(state),
  });
}
