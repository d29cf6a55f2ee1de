import { act, fireEvent, screen } from '@testing-library/react-native';

import { openSearch } from '@/components/navigation/searchLinks';
import { addRecentSearch } from '@/stores/recentSearchesStore';
import { pressButton, pressElement, selectSegment } from '@/test/actions';
import { buildCertification } from '@/test/builders/certification';
import { buildSearch } from '@/test/builders/search';
import { searchFor } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

async function openSheet(search = buildSearch('충전기')) {
  addRecentSearch(search);
  const apiClient = await renderSearchWithPage({ items: [buildCertification()] });
  await pressElement(screen.getByTestId('recent-search'));
  await pressButton('Filters');
  return apiClient;
}

async function applyPicker() {
  await pressButton('Done');
  await pressButton('Apply');
}

it.each([
  ['All', undefined],
  ['RRA radio', 'RRA'],
  ['KC safety', 'KC'],
])('applies the source "%s"', async (name, expectedSource) => {
  const apiClient = await openSheet(
    buildSearch('충전기', { source: expectedSource ? null : 'KC' }),
  );

  await selectSegment('Source', name);
  await pressButton('Apply');

  expect(getLastRequest(apiClient)).toMatchObject({ q: '충전기', source: expectedSource });
});

it.each([
  ['Today', 'today'],
  ['1 week', '1w'],
  ['1 month', '1m'],
  ['3 months', '3m'],
])('applies the period "%s"', async (name, expectedPeriod) => {
  const apiClient = await openSheet();

  await selectSegment('Period', name);
  await pressButton('Apply');

  expect(getLastRequest(apiClient).period).toBe(expectedPeriod);
});

it('applies several categories', async () => {
  const apiClient = await openSheet();

  await pressButton(/^Category/);
  await pressButton('Batteries');
  await pressButton('Toys');
  await applyPicker();

  expect(getLastRequest(apiClient).category).toEqual(['battery', 'toy']);
});

it('applies several countries, the unknown one included', async () => {
  const apiClient = await openSheet();

  await pressButton(/^Country of origin/);
  await pressButton('China');
  await pressButton('Unknown');
  await applyPicker();

  expect(getLastRequest(apiClient).country).toEqual(['CN', 'unknown']);
});

it.each(['portu', '포르ㅌ'])('finds a less common country by "%s"', async (text) => {
  const apiClient = await openSheet();
  await pressButton(/^Country of origin/);

  fireEvent.changeText(screen.getByPlaceholderText('Find another country'), text);
  await pressButton('Portugal');
  await applyPicker();

  expect(getLastRequest(apiClient).country).toEqual(['PT']);
});

it('applies a status', async () => {
  const apiClient = await openSheet();

  await pressButton(/^Status/);
  await pressElement(screen.getByRole('radio', { name: /^Cancelled/ }));
  await applyPicker();

  expect(getLastRequest(apiClient).status).toBe('cancelled');
});

it('returns to Search on Apply, with a chip for each filter', async () => {
  await openSheet();

  await selectSegment('Source', 'KC safety');
  await selectSegment('Period', '3 months');
  await pressButton('Apply');

  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove KC' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 3 months' })).toBeOnTheScreen();
});

it('clears every choice on Reset', async () => {
  const apiClient = await openSheet(
    buildSearch('충전기', {
      source: 'KC',
      period: '1m',
      categories: ['power'],
      countries: ['CN'],
      status: 'active',
    }),
  );

  await pressButton('Reset');
  await pressButton('Apply');

  expect(getLastRequest(apiClient)).toEqual({
    q: '충전기',
    period: 'all',
    category: [],
    country: [],
    sort: 'newest',
  });
});

it('stays within the company on Reset', async () => {
  const apiClient = await openSheet(
    buildSearch('충전기', { source: 'KC', company: { id: 'hanbit', name: '한빛전자' } }),
  );

  await pressButton('Reset');
  await pressButton('Apply');

  expect(getLastRequest(apiClient)).toMatchObject({ source: undefined, companyId: 'hanbit' });
});

it("clears only a picker's own filter on its Reset", async () => {
  const apiClient = await openSheet(buildSearch('충전기', { source: 'KC', categories: ['power'] }));

  await pressButton(/^Category/);
  await pressButton('Reset');
  await applyPicker();

  expect(getLastRequest(apiClient)).toMatchObject({ source: 'KC', category: [] });
});

it('discards choices that were not applied', async () => {
  const apiClient = await openSheet();
  await selectSegment('Source', 'KC safety');

  await pressButton('Close');
  await pressButton('Filters');

  expect(screen.getByRole('tab', { name: 'KC safety' })).not.toBeSelected();
  expect(apiClient.searchCertifications).toHaveBeenCalledTimes(1);
});

it('removes one filter with its chip', async () => {
  addRecentSearch(buildSearch('충전기', { period: '3m', countries: ['CN'] }));
  const apiClient = await renderSearch();
  await pressElement(screen.getByTestId('recent-search'));

  await pressButton('Remove China');

  expect(getLastRequest(apiClient)).toMatchObject({ period: '3m', country: [] });
});

it.each([
  [{ categories: ['phone', 'tablet', 'laptop'] }, 'Phones +2'],
  [{ dateRange: { from: '2026-11-05', to: '2026-11-05' } }, 'Nov 5, 2026'],
  [{ dateRange: { from: '2026-11-01', to: '2026-11-30' } }, 'Nov 2026'],
  [{ dateRange: { from: '2026-10-01', to: '2026-11-30' } }, 'Oct 1, 2026 – Nov 30, 2026'],
  [{ company: { id: 'hanbit', name: '한빛전자(주)' } }, '한빛전자(주)'],
  [{ status: 'cancelled' }, 'Cancelled'],
])('labels the chip of %j "%s"', async (filters, expectedLabel) => {
  await renderSearch();

  act(() => openSearch(filters));

  expect(await screen.findByRole('button', { name: `Remove ${expectedLabel}` })).toBeOnTheScreen();
});

it('narrows an unfiltered search to one source with a shortcut chip', async () => {
  const apiClient = await renderSearch();
  await searchFor('충전기');

  await pressButton('Only KC');

  expect(getLastRequest(apiClient)).toMatchObject({ q: '충전기', source: 'KC' });
});
