import { buildSlice } from '@/test/builders/stats';

import { findShare, getShareFilter, rankCategories } from './shares';

describe('getShareFilter', () => {
  it('filters a slice by its key', () => {
    expect(getShareFilter('categories', buildSlice({ key: 'toy' }))).toEqual({
      categories: ['toy'],
    });
  });

  it('filters the grouped slice by the keys of its members', () => {
    const slice = buildSlice({ key: 'other', members: [{ key: 'JP' }, { key: 'unknown' }] });

    expect(getShareFilter('countries', slice)).toEqual({ countries: ['JP', 'unknown'] });
  });

  it('filters the member `other` by that category alone', () => {
    expect(getShareFilter('categories', { key: 'other' })).toEqual({ categories: ['other'] });
  });
});

describe('findShare', () => {
  it('finds the member `other`, not the slice that groups it', () => {
    const members = [
      { key: 'other', count: 2 },
      { key: 'toy', count: 1 },
    ];

    expect(findShare([buildSlice({ key: 'other', count: 3, members })], 'other').count).toBe(2);
  });

  it('gives an absent key a share of zero', () => {
    expect(findShare([buildSlice({ key: 'phone' })], 'toy')).toEqual({
      key: 'toy',
      count: 0,
      share: 0,
    });
  });
});

describe('rankCategories', () => {
  it('orders categories by the sum of their shares', () => {
    const slices = [
      buildSlice({ key: 'phone', share: 60 }),
      buildSlice({ key: 'toy', share: 40 }),
      buildSlice({ key: 'toy', share: 30 }),
    ];

    expect(rankCategories(slices)).toEqual(['toy', 'phone']);
  });

  it('lists grouped members, with `other` last whatever its share', () => {
    const members = [
      { key: 'other', share: 98 },
      { key: 'toy', share: 2 },
    ];

    expect(rankCategories([buildSlice({ key: 'other', members })])).toEqual(['toy', 'other']);
  });
});
