import { screen } from '@testing-library/react-native';

import { ApiError } from '@/integrations/api/apiError';
import { useSavedSearchesStore } from '@/stores/savedSearchesStore';
import { pressButton, pressElement } from '@/test/actions';
import { buildCertification } from '@/test/builders/certification';
import { buildSearch, buildSearchCount, buildSearchPage } from '@/test/builders/search';
import { NOW, subtractHours } from '@/test/clock';
import { searchFor } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

const LAST_VISIT = subtractHours(NOW, 24);

function seedSavedSearches(...searches) {
  useSavedSearchesStore.setState({
    searches: searches.map((search) => ({ ...search, lastSeenAt: LAST_VISIT })),
  });
}

/** Counts 3 new records for a search that has not been opened since `LAST_VISIT`. */
function countSearches(searches) {
  return searches.map(({ collectedAfter }) =>
    buildSearchCount({ count: collectedAfter === LAST_VISIT ? 3 : 0 }),
  );
}

describe('saving', () => {
  it('keeps a search with its filters across a restart', async () => {
    await renderSearch();
    await pressButton('Phones');
    await searchFor('삼성');

    await pressButton('Save search');
    await renderSearch();

    expect(screen.getByTestId('saved-search')).toHaveTextContent(/삼성.*Phones/);
  });

  it('is undone by a second press', async () => {
    await renderSearch();
    await searchFor('삼성');
    await pressButton('Save search');

    await pressButton('Unsave search');
    await pressButton('Clear text');

    expect(screen.queryByTestId('saved-search')).not.toBeOnTheScreen();
  });

  it('asks the user to remove a search when 20 are saved', async () => {
    seedSavedSearches(...Array.from({ length: 20 }, (_, index) => buildSearch(`query ${index}`)));
    await renderSearch();
    await searchFor('삼성');

    await pressButton('Save search');

    expect(screen.getByText('You can save up to 20 searches. Remove one first.')).toBeOnTheScreen();
    expect(useSavedSearchesStore.getState().searches).toHaveLength(20);
  });

  it('restores a deleted search to its position on Undo', async () => {
    seedSavedSearches(buildSearch('삼성'), buildSearch('애플'), buildSearch('엘지'));
    await renderSearch();
    await pressButton('Remove 애플');

    await pressButton('Undo');

    expect(screen.getAllByTestId('saved-search')[1]).toHaveTextContent(/애플/);
  });
});

describe('new counts', () => {
  it('come from one request for all searches', async () => {
    seedSavedSearches(
      buildSearch('삼성', { source: 'RRA' }),
      buildSearch('', { categories: ['toy'] }),
    );

    const apiClient = await renderSearch();

    expect(apiClient.countSearches).toHaveBeenCalledTimes(1);
    expect(apiClient.countSearches.mock.lastCall[0]).toMatchObject([
      { q: '삼성', source: 'RRA', collectedAfter: LAST_VISIT },
      { q: '', category: ['toy'], collectedAfter: LAST_VISIT },
    ]);
  });

  it('are not requested without a saved search', async () => {
    const apiClient = await renderSearch();

    expect(apiClient.countSearches).not.toHaveBeenCalled();
  });

  it('are shown beside each search', async () => {
    seedSavedSearches(buildSearch('삼성'));

    await renderSearch({ countSearches });

    expect(await screen.findByText('3 new')).toBeOnTheScreen();
  });

  it('are cleared for the search that was opened', async () => {
    seedSavedSearches(buildSearch('삼성'), buildSearch('애플'));
    await renderSearch({ countSearches });

    await pressElement(screen.getByText('삼성'));
    await pressButton('Clear text');

    expect(screen.getByRole('button', { name: /3 new/ })).toHaveTextContent(/애플/);
  });

  it('stay when the opened search fails to load', async () => {
    seedSavedSearches(buildSearch('삼성'));
    await renderSearch({
      countSearches,
      searchCertifications: () => Promise.reject(new ApiError('server')),
    });

    await pressElement(screen.getByText('삼성'));
    await pressButton('Clear text');

    expect(screen.getByText('3 new')).toBeOnTheScreen();
  });

  it('stay when the same text is only typed', async () => {
    seedSavedSearches(buildSearch('삼성'));
    await renderSearch({ countSearches });

    await searchFor('삼성');
    await pressButton('Clear text');

    expect(screen.getByText('3 new')).toBeOnTheScreen();
  });
});

describe('an opened search', () => {
  it('marks the records collected since the last visit, imports aside', async () => {
    seedSavedSearches(buildSearch('삼성'));
    await renderSearchWithPage({
      items: [
        buildCertification({
          id: 'new',
          modelName: 'SM-S948N',
          discoveredAt: subtractHours(NOW, 2),
        }),
        buildCertification({ id: 'seen', discoveredAt: subtractHours(NOW, 30) }),
        buildCertification({
          id: 'imported',
          collectedAt: subtractHours(NOW, 2),
          discoveredAt: null,
        }),
      ],
    });

    await pressElement(screen.getByText('삼성'));

    expect(screen.getByRole('button', { name: /New/ })).toHaveTextContent(/SM-S948N/);
  });

  it('can list its new records alone', async () => {
    seedSavedSearches(buildSearch('삼성'));
    const apiClient = await renderSearch({
      searchCertifications: () => buildSearchPage({ items: [buildCertification()] }),
      countCertifications: () => buildSearchCount({ count: 3 }),
    });
    await pressElement(screen.getByText('삼성'));

    await pressElement(await screen.findByText('Show only new'));

    expect(getLastRequest(apiClient)).toMatchObject({ q: '삼성', collectedAfter: LAST_VISIT });
  });
});
