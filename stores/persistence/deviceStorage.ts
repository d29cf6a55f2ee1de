import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';

const KEY_PREFIX = 'certradar:';

/** Raised when a stored format changes, so that one version never overwrites another's data. */
const STORAGE_VERSION = 1;

/** Changes on every write that did not reach the device, so that the user can be told. */
export const writeFailureStore = createStore(() => ({ failureCount: 0 }));

export function getStorageKey(name: string): string {
  return `${KEY_PREFIX}${name}:v${STORAGE_VERSION}`;
}

/** Returns AsyncStorage for one store. It refuses to write until the stored value was read. */
export function createDeviceStorage(): PersistStorage<unknown> {
  let wasRead = false;

  return {
    async getItem(key) {
      wasRead = false;
      const text = await AsyncStorage.getItem(key);
      wasRead = true;
      return text === null ? null : { state: parseJson(text) };
    },
    async setItem(key, { state }) {
      if (wasRead) {
        await AsyncStorage.setItem(key, JSON.stringify(state)).catch(reportWriteFailure);
      } else {
        reportWriteFailure();
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** Removes the app's keys of every storage version. */
export async function clearDeviceStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function reportWriteFailure(): void {
  writeFailureStore.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
}
