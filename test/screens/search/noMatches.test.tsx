import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { addRecentSearch } from '@/stores/recentSearchesStore';
import { pressButton, pressElement } from '@/test/actions';
import { buildCertification, buildRecall } from '@/test/builders/certification';
import { buildCompany } from '@/test/builders/company';
import { buildSearch } from '@/test/builders/search';
import { getSearchField, searchFor } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

it('offers to clear the filters, and keeps the query', async () => {
  addRecentSearch(buildSearch('충전기', { source: 'RRA', period: 'today' }));
  const apiClient = await renderSearch();
  await pressElement(screen.getByTestId('recent-search'));

  await pressButton('Clear filters');

  expect(getLastRequest(apiClient)).toMatchObject({
    q: '충전기',
    source: undefined,
    period: 'all',
  });
});

it('runs the text under the other keyboard layout when the user accepts it', async () => {
  const apiClient = await renderSearchWithPage({ suggestedQuery: '삼성' });
  await searchFor('tkatjd');

  await pressButton('Search for ‘삼성’');

  expect(getSearchField()).toHaveDisplayValue('삼성');
  expect(getLastRequest(apiClient).q).toBe('삼성');
});

it('shows the companies that match initial consonants', async () => {
  await renderSearchWithPage({ companies: [buildCompany({ name: '삼성전자(주)' })] });

  await searchFor('ㅅㅅㅈㅈ');

  expect(screen.getByText('삼성전자(주)')).toBeOnTheScreen();
});

it('shows a look-alike number apart from the matches, with the differing character marked', async () => {
  await renderSearchWithPage({
    certNumber: 'HUO7123-17001A',
    similarItems: [buildCertification({ certNumber: 'HU07123-17001A' })],
  });

  await searchFor('KC인증번호: HUO7123-17001A');

  expect(screen.getByText('No matching certifications.')).toBeOnTheScreen();
  expect(screen.getByText('Similar numbers')).toBeOnTheScreen();
  expect(screen.getByTestId('highlight')).toHaveTextContent('0');
});

it('shows the model that a retail code starts with as similar', async () => {
  await renderSearchWithPage({ similarItems: [buildCertification({ modelName: 'SM-S938N' })] });

  await searchFor('SM-S938NZKAKOO');

  expect(screen.getByText('Similar models')).toBeOnTheScreen();
  expect(screen.getByTestId('highlight')).toHaveTextContent('SM-S938N');
});

it('says why a number can be missing', async () => {
  await renderSearchWithPage({ certNumber: 'HU07123-99999A' });

  await searchFor('HU07123-99999A');

  expect(screen.getByText('The product may still be certified')).toBeOnTheScreen();
});

it.each([
  ['National Radio Research Agency', 'rra.go.kr'],
  ['SafetyKorea', 'safetykorea.kr'],
])('links a missing number to %s', async (agency, expectedHost) => {
  await renderSearchWithPage({ certNumber: 'HU07123-99999A' });
  await searchFor('HU07123-99999A');

  await pressButton(agency);

  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

it.each([
  ['nothing matches', []],
  ['other records match', [buildCertification()]],
])('shows the recall of a number that has no record when %s', async (_, items) => {
  await renderSearchWithPage({
    items,
    certNumber: 'CB063R121-7001',
    recalls: [buildRecall({ hazard: '납 기준 초과' })],
  });

  await searchFor('CB063R121-7001');

  expect(screen.getByText('납 기준 초과')).toBeOnTheScreen();
});

it('does not reassure the user about a recalled number', async () => {
  await renderSearchWithPage({ certNumber: 'CB063R121-7001', recalls: [buildRecall()] });

  await searchFor('CB063R121-7001');

  expect(screen.getByText('No matching certifications.')).toBeOnTheScreen();
  expect(screen.queryByText('The product may still be certified')).not.toBeOnTheScreen();
});
