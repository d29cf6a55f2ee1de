import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createDeviceStorage } from './deviceStorage';
import { getStorageKey } from './storageKeys';

/**
 * Creates a store that is kept on the device. Add it to the list in `stores/localData.ts`.
 *
 * Every schema in `fields` must end in `.catch(value)`. That value is the field's initial state,
 * and replaces a stored value that is invalid without affecting the other fields.
 */
export function createPersistedStore<Fields extends Record<string, z.ZodCatch>>(
  name: string,
  fields: Fields,
) {
  const schema = z.object(fields);
  const initialState = schema.parse({});

  return create(
    persist(() => initialState, {
      name: getStorageKey(name),
      storage: createDeviceStorage(),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
      skipHydration: true,
    }),
  );
}

/** Returns the schema of a stored list that keeps its valid entries when others are invalid. */
export function createListSchema<Entry>(entrySchema: z.ZodType<Entry>) {
  return z
    .array(entrySchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry): entry is Entry => entry !== null))
    .catch([]);
}
