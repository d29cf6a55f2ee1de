import { fireEvent, screen } from '@testing-library/react-native';

import { NO_FILTERS } from '@/domain/search/filters';
import { saveCompany } from '@/stores/savedCompaniesStore';
import { saveRecord } from '@/stores/savedRecordsStore';
import { saveSearch } from '@/stores/savedSearchesStore';
import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { buildCompany } from '@/test/builders/company';

import { pullToRefresh, renderHome } from './renderHome';

it('shows no card when no saved item has news', async () => {
  saveCompany(buildCompany({ totalCount: 36 }));

  await renderHome({}, { getCompaniesByIds: () => [buildCompany({ totalCount: 36 })] });

  expect(screen.queryByTestId('news-card')).not.toBeOnTheScreen();
});

it('shows Home while the news request is unanswered', async () => {
  saveCompany(buildCompany());

  await renderHome({}, { getCompaniesByIds: () => new Promise(() => {}) });

  expect(screen.getByText('New today')).toBeOnTheScreen();
});

it('checks for news when Home is pulled', async () => {
  saveCompany(buildCompany({ totalCount: 36 }));
  const apiClient = await renderHome(
    {},
    { getCompaniesByIds: () => [buildCompany({ totalCount: 36 })] },
  );
  apiClient.getCompaniesByIds.mockResolvedValue([buildCompany({ totalCount: 38 })]);

  await pullToRefresh();

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

describe('a saved record', () => {
  beforeEach(() => {
    saveRecord(buildCertificationDetail({ status: 'active', isRecalled: false }));
  });

  it.each([
    ['Recalled since saved', { isRecalled: true }],
    ['Changed since saved', { status: 'cancelled', statusReason: 'revoked' }],
  ])('is counted under "%s"', async (name, changedFields) => {
    await renderHome({}, { getCertificationsByIds: () => [buildCertification(changedFields)] });

    expect(screen.getByRole('button', { name })).toHaveTextContent(/1 record/);
  });

  it('opens Saved', async () => {
    await renderHome(
      {},
      { getCertificationsByIds: () => [buildCertification({ isRecalled: true })] },
    );

    fireEvent.press(screen.getByText('Recalled since saved'));

    expect(screen).toHavePathname('/saved');
  });
});

it('opens a saved company from the count of its new records', async () => {
  saveCompany(buildCompany({ id: 'hanbit', totalCount: 36 }));
  await renderHome(
    {},
    { getCompaniesByIds: () => [buildCompany({ id: 'hanbit', totalCount: 48 })] },
  );

  fireEvent.press(screen.getByText('12 new'));

  expect(screen).toHavePathname('/companies/hanbit');
});

describe('a saved search', () => {
  beforeEach(() => {
    saveSearch({ query: '이어폰', filters: NO_FILTERS });
  });

  it('opens in Search from the count of its new records', async () => {
    await renderHome({}, { countSearches: () => [{ count: 4, isCapped: false }] });

    fireEvent.press(screen.getByText('4 new'));

    expect(await screen.findByDisplayValue('이어폰')).toBeOnTheScreen();
  });

  it('marks a capped count with a plus', async () => {
    await renderHome({}, { countSearches: () => [{ count: 1000, isCapped: true }] });

    expect(screen.getByText('1,000+ new')).toBeOnTheScreen();
  });
});

describe('with news from five companies', () => {
  beforeEach(async () => {
    const ids = ['a', 'b', 'c', 'd', 'e'];
    ids.forEach((id) => saveCompany(buildCompany({ id, totalCount: 1 })));
    await renderHome(
      {},
      { getCompaniesByIds: () => ids.map((id) => buildCompany({ id, totalCount: 2 })) },
    );
  });

  it('shows the first three', () => {
    expect(screen.getAllByText('1 new')).toHaveLength(3);
  });

  it('shows all five on request', () => {
    fireEvent.press(screen.getByText('Show 2 more'));

    expect(screen.getAllByText('1 new')).toHaveLength(5);
  });
});
