import { screen } from '@testing-library/react-native';

import { pressButton, scrollToEnd } from '@/test/actions';
import { buildCertifications } from '@/test/builders/certification';
import { buildSearchCount, buildSearchPage } from '@/test/builders/search';
import { setAppState, setNetworkConnected } from '@/test/device';
import { createPagingHandler } from '@/test/fakeSearch';
import { advanceTime } from '@/test/renderApp';
import { getSearchField, searchFor } from '@/test/searchActions';

import { renderSearch, renderSearchWithPage } from './renderSearch';

function countLoadedRecords() {
  return screen.getByTestId('record-list').props.data.length;
}

describe('the first page', () => {
  it('shows a skeleton while it loads', async () => {
    const apiClient = await renderSearch();
    apiClient.setDelay(1000);

    await searchFor('충전');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'No connection'],
    ['server', 'Could not load data'],
  ])('shows a failure of kind "%s" as "%s"', async (kind, expectedText) => {
    const apiClient = await renderSearch();
    apiClient.setFailure(kind);

    await searchFor('충전');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Retry below the field after 5 s', async () => {
    const apiClient = await renderSearch();
    apiClient.setDelay(6000);
    await searchFor('충전');

    await advanceTime(5001);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getSearchField()).toHaveDisplayValue('충전');
  });

  it('loads with its count on Retry', async () => {
    const apiClient = await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(45)),
      countCertifications: () => buildSearchCount({ count: 45 }),
    });
    apiClient.setFailure('server');
    await searchFor('충전');
    apiClient.setFailure(null);

    await pressButton('Retry');

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
    expect(screen.getByText('45 records')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await setNetworkConnected(false);
    apiClient.setFailure('offline');
    await searchFor('충전');
    apiClient.setFailure(null);

    await setNetworkConnected(true);

    expect(await screen.findByText('MODEL-1')).toBeOnTheScreen();
  });

  it("does not leave an earlier query's records on screen when it fails", async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await searchFor('충전');
    apiClient.setFailure('server');

    await searchFor('이어폰');

    expect(screen.queryByText('MODEL-1')).not.toBeOnTheScreen();
  });
});

describe('a later page', () => {
  it('adds 30 records at the end of the list', async () => {
    await renderSearch({ searchCertifications: createPagingHandler(buildCertifications(70)) });
    await searchFor('충전');

    await scrollToEnd();

    expect(countLoadedRecords()).toBe(60);
  });

  it('is not requested after the last one', async () => {
    const apiClient = await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(30)),
    });
    await searchFor('충전');

    await scrollToEnd();

    expect(apiClient.searchCertifications).toHaveBeenCalledTimes(1);
  });

  it('keeps the loaded rows when it fails', async () => {
    const apiClient = await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(70)),
    });
    await searchFor('충전');
    apiClient.setFailure('server');

    await scrollToEnd();

    expect(countLoadedRecords()).toBe(30);
    expect(screen.getByText('Could not load more')).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    const apiClient = await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(70)),
    });
    await searchFor('충전');
    apiClient.setFailure('server');
    await scrollToEnd();
    apiClient.setFailure(null);

    await pressButton('Retry');

    expect(countLoadedRecords()).toBe(60);
  });
});

describe('a return to the foreground', () => {
  async function returnAfterOneHour() {
    await setAppState('background');
    await advanceTime(3_600_000);
    await setAppState('active');
    await advanceTime(0);
  }

  it('refreshes the results', async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await searchFor('충전');
    apiClient.searchCertifications.mockResolvedValue(
      buildSearchPage({ items: buildCertifications(2) }),
    );

    await returnAfterOneHour();

    expect(screen.getByText('MODEL-2')).toBeOnTheScreen();
  });

  it('keeps the results, with a notice, when the refresh fails', async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await searchFor('충전');
    apiClient.setFailure('offline');

    await returnAfterOneHour();

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('refreshes the count too on Retry', async () => {
    const apiClient = await renderSearchWithPage({
      items: buildCertifications(1),
      nextCursor: '1',
    });
    await searchFor('충전');
    apiClient.setFailure('offline');
    await returnAfterOneHour();
    apiClient.setFailure(null);
    apiClient.countCertifications.mockResolvedValue(buildSearchCount({ count: 742 }));

    await pressButton('Retry');

    expect(screen.getByText('742 records')).toBeOnTheScreen();
  });

  it('does not reload a list that was scrolled past three pages', async () => {
    const apiClient = await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(200)),
    });
    await searchFor('충전');
    for (let pageNumber = 2; pageNumber <= 4; pageNumber += 1) await scrollToEnd();

    await returnAfterOneHour();

    expect(apiClient.searchCertifications).toHaveBeenCalledTimes(4);
  });
});
