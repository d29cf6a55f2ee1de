import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ApiError } from '@/integrations/api/apiError';
import { clearLocalData } from '@/stores/localData';
import { pressButton, pressElement } from '@/test/actions';
import { buildCertifications } from '@/test/builders/certification';
import { buildSearchPage } from '@/test/builders/search';
import { setNetworkConnected } from '@/test/device';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { createPagingHandler } from '@/test/fakeSearch';
import { advanceTime, renderApp } from '@/test/renderApp';
import { seedSavedRecord } from '@/test/savedItems';
import { searchFor } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => {}),
}));

const TRUNCATION_NOTICE = /The file holds only the first 1,000 records/;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

/** Returns the lines of the shared file, without its header. */
function readSharedRows() {
  return getSharedFile().textSync().trimEnd().split('\r\n').slice(1);
}

async function exportSearch(records) {
  await renderSearch({ searchCertifications: createPagingHandler(records) });
  await searchFor('충전기');
  await pressButton('Export results');
}

describe('search results', () => {
  it('go to the share sheet as a CSV file named by the date', async () => {
    await exportSearch(buildCertifications(1));

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/certradar-search-2027-01-08\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('start with the UTF-8 byte order mark that Korean Excel needs', async () => {
    await exportSearch(buildCertifications(1));

    expect([...getSharedFile().bytesSync().slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('follow the current query, filters and sort', async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await pressButton('Phones');
    await searchFor('삼성');
    await pressElement(screen.getByRole('radio', { name: 'Relevance' }));

    await pressButton('Export results');

    expect(getLastRequest(apiClient)).toMatchObject({
      q: '삼성',
      category: ['phone'],
      sort: 'relevance',
      limit: 100,
    });
  });

  it('are complete at exactly 1,000 rows', async () => {
    await exportSearch(buildCertifications(1000));

    expect(readSharedRows()).toHaveLength(1000);
    expect(screen.queryByText(TRUNCATION_NOTICE)).not.toBeOnTheScreen();
  });

  it('are cut at 1,000 rows, and the user is told', async () => {
    await exportSearch(buildCertifications(1001));

    expect(readSharedRows()).toHaveLength(1000);
    expect(screen.getByText(TRUNCATION_NOTICE)).toBeOnTheScreen();
  });

  it('keep the notice of the limit while the user is in the receiving app', async () => {
    await exportSearch(buildCertifications(1001));

    await advanceTime(30_000);

    expect(screen.getByText(TRUNCATION_NOTICE)).toBeOnTheScreen();
  });

  it('drop the notice of the limit when the search changes', async () => {
    await exportSearch(buildCertifications(1001));

    await pressButton('Only KC');

    expect(screen.queryByText(TRUNCATION_NOTICE)).not.toBeOnTheScreen();
  });

  it('are not shared in part when a later page fails', async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await searchFor('충전기');
    apiClient.searchCertifications
      .mockResolvedValueOnce(
        buildSearchPage({ items: buildCertifications(100), nextCursor: '100' }),
      )
      .mockRejectedValueOnce(new ApiError('timeout'));

    await pressButton('Export results');

    expect(shareAsync).not.toHaveBeenCalled();
    expect(screen.getByText('Could not export. Try again.')).toBeOnTheScreen();
  });

  it('replace the earlier file of the same day', async () => {
    await exportSearch(buildCertifications(5));

    await exportSearch(buildCertifications(2));

    expect(readSharedRows()).toHaveLength(2);
  });
});

it('exports saved records with their notes while offline', async () => {
  seedSavedRecord({ modelName: 'MG-PAD15', note: '가격 확인' });
  const apiClient = createFakeApiClient();
  apiClient.setFailure('offline');
  await renderApp({ apiClient, initialUrl: '/saved' });
  await setNetworkConnected(false);

  await pressButton('Export saved records');

  expect(readSharedRows()).toEqual([expect.stringMatching(/"MG-PAD15".*"가격 확인"/)]);
});

it('deletes exported files with the local data', async () => {
  await exportSearch(buildCertifications(1));

  await act(clearLocalData);

  expect(getSharedFile().exists).toBe(false);
});
