import { act, screen } from '@testing-library/react-native';

import { clearLocalData } from '@/stores/localData';
import { addRecentSearch } from '@/stores/recentSearchesStore';
import { saveSearch } from '@/stores/savedSearchesStore';
import { pressButton, pressElement } from '@/test/actions';
import { buildCertification } from '@/test/builders/certification';
import { buildSearch } from '@/test/builders/search';
import { advanceTime } from '@/test/renderApp';
import { DEBOUNCE_MS, getSearchField, searchFor, submitText, typeText } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

describe('a recent search', () => {
  it('is recorded on submit', async () => {
    await renderSearch();

    await submitText('충전기');
    await pressButton('Clear text');

    expect(screen.getByTestId('recent-search')).toHaveTextContent(/충전기/);
  });

  it('is recorded when a result is opened, and survives a restart', async () => {
    await renderSearchWithPage({ items: [buildCertification()] });
    await searchFor('충전기');

    await pressElement(screen.getByTestId('record-row'));
    await renderSearch();

    expect(screen.getByTestId('recent-search')).toHaveTextContent(/충전기/);
  });

  it('is not recorded by typing alone', async () => {
    await renderSearch();

    await searchFor('충전기');
    await pressButton('Clear text');

    expect(screen.queryByTestId('recent-search')).not.toBeOnTheScreen();
  });

  it('is not recorded for one character', async () => {
    await renderSearch();

    await submitText('충');

    expect(screen.queryByTestId('recent-search')).not.toBeOnTheScreen();
  });

  it('moves to the top when it is repeated, without a duplicate', async () => {
    addRecentSearch(buildSearch('sm-s938'));
    addRecentSearch(buildSearch('충전기'));
    await renderSearch();

    await submitText('SM-S938');
    await pressButton('Clear text');

    const rows = screen.getAllByTestId('recent-search');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/SM-S938/);
  });

  it('is dropped once there are ten newer ones', async () => {
    for (let index = 0; index <= 10; index += 1) addRecentSearch(buildSearch(`query ${index}`));

    await renderSearch();

    expect(screen.getAllByTestId('recent-search')).toHaveLength(10);
    expect(screen.queryByText('query 0')).not.toBeOnTheScreen();
  });

  it('shows its filters', async () => {
    addRecentSearch(buildSearch('충전기', { source: 'KC', period: '1m' }));

    await renderSearch();

    expect(screen.getByText('KC · 1 month')).toBeOnTheScreen();
  });

  it('restores its text and filters when it is tapped', async () => {
    addRecentSearch(buildSearch('충전기', { source: 'KC', period: '1m' }));
    const apiClient = await renderSearch();

    await pressElement(screen.getByTestId('recent-search'));

    expect(getSearchField()).toHaveDisplayValue('충전기');
    expect(getLastRequest(apiClient)).toMatchObject({ q: '충전기', source: 'KC', period: '1m' });
  });

  it('is not replaced by text that was typed just before the tap', async () => {
    addRecentSearch(buildSearch('충전기'));
    const apiClient = await renderSearch();
    typeText('이어폰');

    await pressElement(screen.getByTestId('recent-search'));
    await advanceTime(DEBOUNCE_MS);

    expect(getLastRequest(apiClient).q).toBe('충전기');
  });

  it('can be removed alone', async () => {
    addRecentSearch(buildSearch('충전기'));
    addRecentSearch(buildSearch('이어폰'));
    await renderSearch();

    await pressButton('Remove 충전기');

    expect(screen.getByTestId('recent-search')).toHaveTextContent(/이어폰/);
  });

  it('is removed by "Clear all"', async () => {
    addRecentSearch(buildSearch('충전기'));
    await renderSearch();

    await pressButton('Clear all');

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });

  it('returns on Undo after "Clear all"', async () => {
    addRecentSearch(buildSearch('충전기'));
    await renderSearch();
    await pressButton('Clear all');

    await pressButton('Undo');

    expect(screen.getByText('충전기')).toBeOnTheScreen();
  });
});

it("lists a category's records from its tile", async () => {
  const apiClient = await renderSearch();

  await pressButton('Phones');

  expect(getLastRequest(apiClient)).toMatchObject({ q: '', category: ['phone'] });
});

it('shows the other category tiles on "See all"', async () => {
  await renderSearch();

  await pressButton('See all');

  expect(screen.getByRole('button', { name: 'Lighting' })).toBeOnTheScreen();
});

it("shows an example of each agency's number", async () => {
  await renderSearch();

  expect(screen.getByText('R-C-ABC-MODEL01')).toBeOnTheScreen();
  expect(screen.getByText('HU07123-17001A')).toBeOnTheScreen();
});

it('has no text, recent search or saved search after local data is cleared', async () => {
  saveSearch(buildSearch('이어폰'));
  await renderSearch();
  await submitText('충전기');

  await act(clearLocalData);

  expect(getSearchField()).toHaveDisplayValue('');
  expect(screen.queryByText(/충전기|이어폰/)).not.toBeOnTheScreen();
});
