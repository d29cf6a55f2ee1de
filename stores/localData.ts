/** Loads and clears everything that the app keeps on the device. */
import { deleteExportedFiles } from '@/integrations/exportFiles';

import { useCachedHomeStore } from './cachedHomeStore';
import { clearDeviceStorage } from './persistence/deviceStorage';
import { usePreferencesStore } from './preferencesStore';
import { useRecentSearchesStore } from './recentSearchesStore';
import { useSavedCompaniesStore } from './savedCompaniesStore';
import { useSavedRecordsStore } from './savedRecordsStore';
import { useSavedSearchesStore } from './savedSearchesStore';
import { searchTabActions } from './searchStore';
import { dismissToast } from './toastStore';

const PERSISTED_STORES = [
  useRecentSearchesStore,
  useSavedSearchesStore,
  useSavedCompaniesStore,
  useSavedRecordsStore,
  useCachedHomeStore,
  usePreferencesStore,
];

/** Replaces the state of every persisted store with what the device holds. */
export async function loadLocalData(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}

/** After `loadLocalData`, true when reading a store's key failed. */
export function hasUnreadStore(): boolean {
  return PERSISTED_STORES.some((store) => !store.persist.hasHydrated());
}

export async function clearLocalData(): Promise<void> {
  // An Undo action holds a copy of the deleted item.
  dismissToast();
  searchTabActions.resetSearch();
  // Memory is cleared first: a reply that arrives in the meantime would write it back.
  await Promise.all(PERSISTED_STORES.map((store) => store.resetState()));
  await clearDeviceStorage();
  // A store whose key could not be read accepts writes again once it has read the empty key.
  await loadLocalData();
  await deleteExportedFiles();
}
