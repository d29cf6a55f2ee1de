/** Loads and clears everything that the app keeps on the device. */
import { clearDeviceStorage } from './persistence/deviceStorage';
import { usePreferencesStore } from './preferencesStore';

const PERSISTED_STORES = [usePreferencesStore];

/** Replaces the state of every persisted store with what the device holds. */
export async function loadLocalData(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}

export async function clearLocalData(): Promise<void> {
  await clearDeviceStorage();
  await loadLocalData();
}
