import type { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createDeviceStorage } from './deviceStorage';
import { getStorageKey } from './storageKeys';

/**
 * Creates a store that is kept on the device. Add it to the list in `stores/localData.ts`.
 *
 * `schema` must accept any object: `{}` gives the initial state, and a field with `.catch(value)`
 * replaces an invalid stored value without affecting the other fields.
 */
export function createPersistedStore<State>(name: string, schema: z.ZodType<State>) {
  const initialState = schema.parse({});
  const store = create(
    persist(() => initialState, {
      name: getStorageKey(name),
      storage: createDeviceStorage(),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
      skipHydration: true,
    }),
  );

  return Object.assign(store, { resetState: () => store.setState(initialState) });
}
