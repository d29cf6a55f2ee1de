import { z } from 'zod';

import { zHome } from '@/integrations/api/generated/zod.gen';

import { createPersistedStore } from './persistence/createPersistedStore';

const cachedHomeSchema = z.object({
  payload: zHome,
  /** Epoch milliseconds. */
  fetchedAt: z.int().nonnegative(),
});

export type CachedHome = z.infer<typeof cachedHomeSchema>;

export const useCachedHomeStore = createPersistedStore(
  'cached-home',
  z.object({ cachedHome: cachedHomeSchema.nullable().catch(null) }),
);

export function cacheHome(cachedHome: CachedHome): void {
  if (cachedHome !== useCachedHomeStore.getState().cachedHome) {
    useCachedHomeStore.setState({ cachedHome });
  }
}
