import { findDelayedSources, isWeekend } from './freshness';

const NOW_MS = Date.parse('2027-01-08T17:00:00+09:00');

describe('findDelayedSources', () => {
  it('accepts a daily run that is exactly 36 hours old', () => {
    const sources = [{ source: 'KC', lastSyncedAt: '2027-01-07T05:00:00+09:00' }];

    expect(findDelayedSources(sources, NOW_MS)).toEqual([]);
  });

  it('returns a source whose daily run is one second older than 36 hours', () => {
    const sources = [{ source: 'KC', lastSyncedAt: '2027-01-07T04:59:59+09:00' }];

    expect(findDelayedSources(sources, NOW_MS)).toEqual(sources);
  });

  it('returns a source that never had a daily run', () => {
    const sources = [{ source: 'RRA', lastSyncedAt: null }];

    expect(findDelayedSources(sources, NOW_MS)).toEqual(sources);
  });
});

describe('isWeekend', () => {
  it.each([
    ['Friday', '2027-01-08', false],
    ['Saturday', '2027-01-09', true],
    ['Sunday', '2027-01-10', true],
    ['Monday', '2027-01-11', false],
  ])('classifies %s', (_dayName, date, expected) => {
    expect(isWeekend(date)).toBe(expected);
  });
});
