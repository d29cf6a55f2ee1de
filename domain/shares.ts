/** Reads the server's donut slices, whose last one can group several keys. */
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Category, Share, ShareSlice } from '@/integrations/api/generated';
import { zCategory } from '@/integrations/api/generated/zod.gen';

import type { SearchFilters } from './search/filters';

export const OTHER_KEY = 'other';

export type ShareScope = 'categories' | 'countries';

export function isCategory(key: string): key is Category {
  return zCategory.safeParse(key).success;
}

function listMembers(share: Share | ShareSlice): Share[] {
  return 'members' in share && share.members.length > 0 ? share.members : [share];
}

/** Returns the filter that selects exactly the records that `share` counts. */
export function getShareFilter(
  scope: ShareScope,
  share: Share | ShareSlice,
): Partial<SearchFilters> {
  const keys = listMembers(share).map(({ key }) => key);
  return scope === 'categories' ? { categories: keys.filter(isCategory) } : { countries: keys };
}

/** Finds `key` among `slices` or their members. An absent key has a share of zero. */
export function findShare(slices: readonly ShareSlice[], key: string): Share {
  return (
    slices.flatMap(listMembers).find((share) => share.key === key) ?? { key, count: 0, share: 0 }
  );
}

/** Lists each category in `slices` once: the largest sum of shares first, and `other` last. */
export function rankCategories(slices: readonly ShareSlice[]): Category[] {
  const sharesByKey = groupBy(slices.flatMap(listMembers), 'key');
  return sortBy(
    Object.keys(sharesByKey).filter(isCategory),
    (category) => category === OTHER_KEY,
    (category) => -sumBy(sharesByKey[category], 'share'),
  );
}
