import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '@/test/actions';
import { buildCompany } from '@/test/builders/company';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';
import { getSearchField, searchFor } from '@/test/searchActions';

/** `pages` holds the companies of each page; a search keeps those whose name contains the text. */
async function renderCompanyList(...pages) {
  const listCompanies = ({ q, cursor }) => {
    const pageIndex = Number(cursor);
    return {
      items: pages[pageIndex].filter(({ name }) => name.includes(q)),
      nextCursor: pageIndex + 1 < pages.length ? String(pageIndex + 1) : null,
    };
  };
  const apiClient = createFakeApiClient({ listCompanies });
  await renderApp({ apiClient, initialUrl: '/companies' });
  await advanceTime(1000);
  return apiClient;
}

it("shows a company's name, count and latest date", async () => {
  await renderCompanyList([
    buildCompany({ name: '(주)파워온', totalCount: 1211, lastCertDate: '2027-01-04' }),
  ]);

  expect(screen.getByTestId('company-row')).toHaveTextContent(
    /\(주\)파워온1,211 records · Latest: Jan 4/,
  );
});

it('opens the analysis of a company', async () => {
  await renderCompanyList([buildCompany({ id: 'poweron' })]);

  await pressElement(screen.getByTestId('company-row'));

  expect(screen).toHavePathname('/companies/poweron');
});

it('searches for the trimmed text', async () => {
  const apiClient = await renderCompanyList([buildCompany()]);

  await searchFor(' 한빛 ');

  expect(apiClient.listCompanies.mock.lastCall[0]).toMatchObject({ q: '한빛' });
});

it('highlights the matching part of a name', async () => {
  await renderCompanyList([buildCompany({ name: '한빛전자(주)' })]);

  await searchFor('전자');

  expect(screen.getByTestId('highlight')).toHaveTextContent('전자');
});

it('keeps its rows while a search loads', async () => {
  const apiClient = await renderCompanyList([buildCompany({ name: 'Alpha' })]);
  apiClient.setDelay(2000);

  await searchFor('Beta');

  expect(screen.getByText('Alpha')).toBeOnTheScreen();
});

it('shows no earlier match under "All companies" while they load', async () => {
  const apiClient = await renderCompanyList([buildCompany({ name: 'Alpha' })]);
  await searchFor('Alpha');
  apiClient.setDelay(2000);

  await searchFor('');

  expect(screen.queryByTestId('company-row')).not.toBeOnTheScreen();
});

it('says so when no company matches', async () => {
  await renderCompanyList([buildCompany({ name: 'Alpha' })]);

  await searchFor('Beta');

  expect(await screen.findByText('No matching companies')).toBeOnTheScreen();
});

it('lists every company again on "Clear search"', async () => {
  await renderCompanyList([buildCompany({ name: 'Alpha' })]);
  await searchFor('Beta');

  await pressButton('Clear search');

  expect(getSearchField()).toHaveDisplayValue('');
  expect(screen.getByText('Alpha')).toBeOnTheScreen();
});

it('says so when the server has no companies', async () => {
  await renderCompanyList([]);

  expect(screen.getByText('No companies yet')).toBeOnTheScreen();
});

it('appends the next page, without a company that it repeats', async () => {
  const alpha = buildCompany({ id: 'alpha' });
  await renderCompanyList([alpha], [alpha, buildCompany({ id: 'beta' })]);

  fireEvent(screen.getByTestId('company-list'), 'endReached');
  await advanceTime(0);

  expect(screen.getAllByTestId('company-row')).toHaveLength(2);
});
