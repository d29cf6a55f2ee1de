import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';

import { parseJson } from '@/domain/json';

import { STORAGE_KEY_PREFIX } from './storageKeys';

/** Changes on every write that did not reach the device, so that the user can be told. */
export const writeFailureStore = createStore(() => ({ failureCount: 0 }));

/** Returns AsyncStorage for one store. It refuses to write until the stored value was read. */
export function createDeviceStorage(): PersistStorage<unknown> {
  let wasRead = false;

  async function writeState(key: string, state: unknown): Promise<void> {
    if (!wasRead) {
      throw new Error(`Storage key ${key} must be read before it is written`);
    }
    await AsyncStorage.setItem(key, JSON.stringify(state));
  }

  return {
    async getItem(key) {
      wasRead = false;
      const text = await AsyncStorage.getItem(key);
      wasRead = true;
      return text === null ? null : { state: parseJson(text) };
    },
    setItem: (key, { state }) => writeState(key, state).catch(reportWriteFailure),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** Removes the app's keys of every storage version. */
export async function clearDeviceStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}

function reportWriteFailure(): void {
  writeFailureStore.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
}
