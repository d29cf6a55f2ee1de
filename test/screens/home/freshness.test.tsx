import { screen } from '@testing-library/react-native';

import { buildSource, buildSources } from '@/test/builders/home';
import { NOW, subtractHours } from '@/test/clock';

import { renderHome } from './renderHome';

describe('freshness line', () => {
  it("shows only the KST time of today's update", async () => {
    await renderHome({ lastSyncedAt: '2027-01-07T21:10:00Z' });

    expect(screen.getByText('Updated 06:10 KST')).toBeOnTheScreen();
  });

  it('adds the date to an update from an earlier day', async () => {
    await renderHome({ lastSyncedAt: '2027-01-07T21:05:00+09:00' });

    expect(screen.getByText('Updated Jan 7 21:05 KST')).toBeOnTheScreen();
  });

  it('says so when there has been no update', async () => {
    await renderHome({ lastSyncedAt: null });

    expect(screen.getByText('Not updated yet')).toBeOnTheScreen();
  });
});

describe('delay banner', () => {
  it('is absent when both daily runs are 35 hours old', async () => {
    await renderHome({ sources: buildSources({ lastSyncedAt: subtractHours(NOW, 35) }) });

    expect(screen.queryByText('Data may be delayed')).not.toBeOnTheScreen();
  });

  it('names only the delayed source', async () => {
    const sources = [
      buildSource({ source: 'RRA', lastSyncedAt: '2027-01-08T05:12:00+09:00' }),
      buildSource({ source: 'KC', lastSyncedAt: '2027-01-06T05:12:00+09:00' }),
    ];

    await renderHome({ sources });

    expect(screen.getByText('Last daily KC update: Jan 6 05:12')).toBeOnTheScreen();
  });

  it('is not cleared by an hourly run', async () => {
    const sources = buildSources({ lastSyncedAt: subtractHours(NOW, 40), lastUpdatedAt: NOW });

    await renderHome({ sources, lastSyncedAt: NOW });

    expect(screen.getByText('Data may be delayed')).toBeOnTheScreen();
  });

  it('names a source that never had a daily run', async () => {
    await renderHome({ sources: [buildSource({ source: 'RRA', lastSyncedAt: null })] });

    expect(screen.getByText('RRA has had no daily update yet.')).toBeOnTheScreen();
  });
});
