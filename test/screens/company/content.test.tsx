import { screen, within } from '@testing-library/react-native';

import { pressButton, pressElement, scrollToEnd } from '@/test/actions';
import { buildCertification, buildCertifications } from '@/test/builders/certification';
import { buildCompany } from '@/test/builders/company';
import { buildSearchPage } from '@/test/builders/search';
import { buildSlice } from '@/test/builders/stats';
import { setAppState } from '@/test/device';
import { createPagingHandler } from '@/test/fakeSearch';
import { advanceTime } from '@/test/renderApp';
import { searchFor } from '@/test/searchActions';

import { renderCompany } from './renderCompany';

describe('header', () => {
  it('shows the name and the date of the first record', async () => {
    await renderCompany({
      company: buildCompany({ name: '가람전기(주)', firstCertDate: '2021-01-12' }),
    });

    expect(screen.getByRole('header', { name: '가람전기(주)' })).toBeOnTheScreen();
    expect(screen.getByText('First record Jan 12, 2021')).toBeOnTheScreen();
  });

  it.each(['Total 3,642', 'RRA 1,975', 'KC 1,667'])('shows %s', async (expectedLabel) => {
    await renderCompany({
      company: buildCompany({ totalCount: 3642, rraCount: 1975, kcCount: 1667 }),
    });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('offers no records for a source without any', async () => {
    await renderCompany({ company: buildCompany({ rraCount: 0 }) });

    expect(screen.getByLabelText('RRA 0')).not.toHaveProp('accessibilityRole', 'button');
  });

  it('opens the records of one source from its count', async () => {
    const apiClient = await renderCompany({ company: buildCompany({ kcCount: 12 }) });

    await pressButton('KC 12');

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      companyId: 'company-1',
      source: 'KC',
    });
  });
});

describe('mix', () => {
  it.each([
    ['categories', 'toy', /^Toys/, { category: ['toy'] }],
    ['countries', 'VN', /^Vietnam/, { country: ['VN'] }],
  ])(
    "opens the company's records from its %s",
    async (scope, key, buttonName, expectedCriteria) => {
      const apiClient = await renderCompany({ [scope]: [buildSlice({ key })] });

      await pressButton(buttonName);

      expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
        ...expectedCriteria,
        companyId: 'company-1',
      });
    },
  );

  it('ranks the top manufacturers', async () => {
    await renderCompany({
      topManufacturers: [
        { name: 'Alpha', count: 20 },
        { name: 'Beta', count: 7 },
      ],
    });

    expect(screen.getAllByTestId('manufacturer-row')[1]).toHaveTextContent('2Beta7');
  });

  it('leaves out the manufacturers when no record names one', async () => {
    await renderCompany({ topManufacturers: [] });

    expect(screen.queryByText('Top manufacturers')).not.toBeOnTheScreen();
  });
});

describe('records', () => {
  const firstPage = {
    items: [buildCertification({ id: 'newer', modelName: 'NEWER' })],
    nextCursor: 'cursor-1',
  };
  const searchCertifications = () =>
    buildSearchPage({ items: [buildCertification({ id: 'older', modelName: 'OLDER' })] });

  it("opens a record from the company's own name in its row", async () => {
    const record = buildCertification({ id: 'charger', companyName: '한빛전자(주)창원공장' });
    await renderCompany({ records: { items: [record], nextCursor: null } });

    await pressElement(screen.getByText('한빛전자(주)창원공장'));

    expect(screen).toHavePathname('/certifications/charger');
  });

  it('continues from the cursor of the first page', async () => {
    const apiClient = await renderCompany({ records: firstPage });

    await scrollToEnd();

    expect(apiClient.searchCertifications.mock.lastCall[0]).toEqual({
      companyId: 'company-1',
      cursor: 'cursor-1',
    });
  });

  it('appends older records below the newer', async () => {
    await renderCompany({ records: firstPage }, { searchCertifications });

    await scrollToEnd();

    const [firstRow, secondRow] = screen.getAllByTestId('record-row');
    expect(within(firstRow).getByText('NEWER')).toBeOnTheScreen();
    expect(within(secondRow).getByText('OLDER')).toBeOnTheScreen();
  });

  it('requests nothing after the last page', async () => {
    const apiClient = await renderCompany({ records: { ...firstPage, nextCursor: null } });

    await scrollToEnd();

    expect(apiClient.searchCertifications).not.toHaveBeenCalled();
  });

  it('keeps the loaded rows when a later page fails', async () => {
    const apiClient = await renderCompany({ records: firstPage });
    apiClient.setFailure('server');

    await scrollToEnd();

    expect(screen.getByText('NEWER')).toBeOnTheScreen();
    expect(screen.getByText('Could not load more')).toBeOnTheScreen();
  });

  it('loads a failed page on Retry', async () => {
    const apiClient = await renderCompany({ records: firstPage }, { searchCertifications });
    apiClient.setFailure('server');
    await scrollToEnd();
    apiClient.setFailure(null);

    await pressButton('Retry');

    expect(screen.getByText('OLDER')).toBeOnTheScreen();
  });

  it('does not reload more than three pages on return to the foreground', async () => {
    const records = buildCertifications(200);
    const apiClient = await renderCompany(
      { records: { items: records.slice(0, 30), nextCursor: '30' } },
      { searchCertifications: createPagingHandler(records) },
    );
    for (let pageNumber = 2; pageNumber <= 4; pageNumber += 1) await scrollToEnd();
    await setAppState('background');
    await advanceTime(61_000);

    await setAppState('active');

    expect(apiClient.getCompany).toHaveBeenCalledTimes(1);
  });

  it('searches within the company', async () => {
    const apiClient = await renderCompany();
    await pressButton('Search in this company');

    await searchFor('충전');

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      q: '충전',
      companyId: 'company-1',
    });
  });
});
