import { buildSearch } from '@/test/builders/search';

import { getSearchId, isRunnableQuery, parseQuery } from './search';

describe('parseQuery', () => {
  it('turns pasted line breaks and control characters into single spaces', () => {
    expect(parseQuery('KC인증번호:\r\n\0HU071127-20014A\n')).toBe('KC인증번호: HU071127-20014A');
  });

  it('cuts a long text at 200 whole characters', () => {
    expect(parseQuery('🧸'.repeat(201))).toBe('🧸'.repeat(200));
  });
});

describe('isRunnableQuery', () => {
  it.each(['충전', '충ㅈ', 'ㅅㅅ', 'LG'])('accepts %s', (query) => {
    expect(isRunnableQuery(query)).toBe(true);
  });

  it.each(['충', '충'.normalize('NFD'), 'R-', '--', '🧸'])('rejects %s', (query) => {
    expect(isRunnableQuery(query)).toBe(false);
  });
});

describe('getSearchId', () => {
  it('ignores letter case and the order of a selection', () => {
    const id = getSearchId(buildSearch('LG', { countries: ['CN', 'KR'] }));

    expect(getSearchId(buildSearch('lg', { countries: ['KR', 'CN'] }))).toBe(id);
  });

  it('differs for the same query under other filters', () => {
    expect(getSearchId(buildSearch('LG', { source: 'KC' }))).not.toBe(
      getSearchId(buildSearch('LG')),
    );
  });
});
