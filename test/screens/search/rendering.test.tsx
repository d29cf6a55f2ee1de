import { screen } from '@testing-library/react-native';

import { RecordRow } from '@/components/records/RecordRow';
import { pressButton, scrollToEnd } from '@/test/actions';
import { buildCertifications } from '@/test/builders/certification';
import { createPagingHandler } from '@/test/fakeSearch';
import { advanceTime } from '@/test/renderApp';
import { searchFor } from '@/test/searchActions';

import { renderSearch, renderSearchWithPage } from './renderSearch';

jest.mock('@/components/records/RecordRow', () => ({
  RecordRow: jest.fn(jest.requireActual('@/components/records/RecordRow').RecordRow),
}));

/** Returns the id of the record in each row render that `performAction` causes. */
async function getRenderedIds(performAction) {
  jest.mocked(RecordRow).mockClear();
  await performAction();
  return jest.mocked(RecordRow).mock.calls.map(([props]) => props.record.id);
}

it('renders each row of a reply once', async () => {
  await renderSearchWithPage({ items: buildCertifications(2), highlightTerms: ['충전'] });

  const ids = await getRenderedIds(() => searchFor('충전'));

  expect(ids).toEqual(['certification-1', 'certification-2']);
});

it('renders no row between a keystroke and its reply', async () => {
  const apiClient = await renderSearchWithPage({
    items: buildCertifications(5),
    highlightTerms: ['충전'],
  });
  await searchFor('충전');
  apiClient.setDelay(1000);

  const ids = await getRenderedIds(() => searchFor('충전기'));

  expect(ids).toEqual([]);
});

it('renders no row when the search is saved', async () => {
  await renderSearchWithPage({ items: buildCertifications(5) });
  await searchFor('충전');

  const ids = await getRenderedIds(() => pressButton('Save search'));

  expect(ids).toEqual([]);
});

it('mounts only the first rows of 3,000 loaded results', async () => {
  await renderSearch({ searchCertifications: createPagingHandler(buildCertifications(3000)) });
  await searchFor('충전');

  for (let pageNumber = 2; pageNumber <= 100; pageNumber += 1) await scrollToEnd();
  await advanceTime(1000);

  expect(screen.getByText('3,000 records')).toBeOnTheScreen();
  expect(screen.getAllByTestId('record-row').length).toBeLessThan(50);
});
