import { screen } from '@testing-library/react-native';

import { addRecentSearch } from '@/stores/recentSearchesStore';
import { pressButton } from '@/test/actions';
import { buildCertification } from '@/test/builders/certification';
import { buildSearch, buildSearchPage } from '@/test/builders/search';
import { advanceTime } from '@/test/renderApp';
import { DEBOUNCE_MS, getSearchField, searchFor, submitText, typeText } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

const echoQuery = ({ q }) =>
  buildSearchPage({ items: [buildCertification({ id: q, modelName: q })] });

it('sends no request until typing has paused for 300 ms', async () => {
  const apiClient = await renderSearch();

  typeText('충전');
  await advanceTime(299);

  expect(apiClient.searchCertifications).not.toHaveBeenCalled();
});

it('sends one request, for the last text, after quick keystrokes', async () => {
  const apiClient = await renderSearch();

  typeText('충전');
  await advanceTime(200);
  await searchFor('충전기');

  expect(apiClient.searchCertifications).toHaveBeenCalledTimes(1);
  expect(getLastRequest(apiClient).q).toBe('충전기');
});

it('searches at once on submit', async () => {
  const apiClient = await renderSearch();

  await submitText('충전기');

  expect(getLastRequest(apiClient).q).toBe('충전기');
});

it('trims the query', async () => {
  const apiClient = await renderSearch();

  await searchFor('  충전기 ');

  expect(getLastRequest(apiClient).q).toBe('충전기');
});

it('leaves the text in the field exactly as typed', async () => {
  await renderSearchWithPage({ suggestedQuery: '충전' });

  await searchFor(' 충ㅈㆍ ');

  expect(getSearchField().props.value).toBe(' 충ㅈㆍ ');
});

it.each(['', '   ', '충', 'R-'])('shows recent searches instead of running "%s"', async (text) => {
  addRecentSearch(buildSearch('이어폰'));
  const apiClient = await renderSearch();

  await searchFor(text);

  expect(screen.getByText('이어폰')).toBeOnTheScreen();
  expect(apiClient.searchCertifications).not.toHaveBeenCalled();
});

it('asks for a second character', async () => {
  await renderSearch();

  await searchFor('충');

  expect(screen.getByText('Type at least two characters')).toBeOnTheScreen();
});

it('leaves the results at once when the field is cleared', async () => {
  await renderSearch({ searchCertifications: echoQuery });
  await searchFor('SM-S9');

  await pressButton('Clear text');

  expect(screen.getByText('Browse by category')).toBeOnTheScreen();
});

it('keeps the previous results while the next ones load', async () => {
  const apiClient = await renderSearch({ searchCertifications: echoQuery });
  await searchFor('SM-S9');

  apiClient.setDelay(1000);
  await searchFor('SM-S93');

  expect(screen.getByText('SM-S9')).toBeOnTheScreen();
});

it('ignores an empty reply to text that the user has typed past', async () => {
  const apiClient = await renderSearch({
    searchCertifications: ({ q }) => (q === 'SM-S9' ? echoQuery({ q }) : buildSearchPage()),
  });
  await searchFor('SM-S9');
  apiClient.setDelay(100);
  await searchFor('SM-S9X');

  typeText('SM-S93');
  await advanceTime(DEBOUNCE_MS - 1);

  expect(screen.getByText('SM-S9')).toBeOnTheScreen();
});

it('does not report "no match" for a query that has no reply yet', async () => {
  const apiClient = await renderSearch();
  await searchFor('SM-S9X');

  apiClient.setDelay(1000);
  await searchFor('SM-S93');

  expect(screen.queryByText('No matching certifications.')).not.toBeOnTheScreen();
});

it('keeps a newer reply when an older one arrives after it', async () => {
  const apiClient = await renderSearch({ searchCertifications: echoQuery });
  apiClient.setDelay(2000);
  await searchFor('OLDER');
  apiClient.setDelay(0);
  await searchFor('NEWER');

  await advanceTime(2000);

  expect(screen.getByTestId('record-row')).toHaveTextContent(/NEWER/);
});
