import { screen, within } from '@testing-library/react-native';

import { ApiError } from '@/integrations/api/apiError';
import { syncServerClock } from '@/integrations/api/serverClock';
import { useSavedCompaniesStore } from '@/stores/savedCompaniesStore';
import { pressButton, pressElement } from '@/test/actions';
import { buildCertification, buildCertifications } from '@/test/builders/certification';
import { buildCompanies, buildCompany } from '@/test/builders/company';
import { buildSearchPage } from '@/test/builders/search';
import { NOW, subtractHours } from '@/test/clock';
import { advanceTime } from '@/test/renderApp';
import { seedSavedCompany } from '@/test/savedItems';

import { renderCompany } from './renderCompany';

const YESTERDAY = subtractHours(NOW, 24);

function getSavedCompanies() {
  return useSavedCompaniesStore.getState().companies;
}

function seedVisit(visitedAt, companyFields) {
  jest.setSystemTime(new Date(visitedAt));
  seedSavedCompany(companyFields);
  jest.setSystemTime(new Date(NOW));
}

describe('bookmark', () => {
  it('saves the company', async () => {
    await renderCompany({ company: buildCompany({ totalCount: 36 }) });

    await pressButton('Save company');

    expect(getSavedCompanies()).toMatchObject([{ companyId: 'company-1', lastSeenCount: 36 }]);
  });

  it('unsaves the company', async () => {
    seedSavedCompany();
    await renderCompany();

    await pressButton('Unsave company');

    expect(getSavedCompanies()).toEqual([]);
  });

  it('asks to remove one first when 100 companies are saved', async () => {
    buildCompanies(101)
      .slice(1)
      .forEach((company) => seedSavedCompany(company));
    await renderCompany();

    await pressButton('Save company');

    expect(
      screen.getByText('You can save up to 100 companies. Remove one first.'),
    ).toBeOnTheScreen();
  });
});

describe('lastSeenCount', () => {
  it('resets once the company has loaded', async () => {
    seedSavedCompany({ totalCount: 30 });

    await renderCompany({ company: buildCompany({ totalCount: 36 }) });

    expect(getSavedCompanies()).toMatchObject([{ lastSeenCount: 36 }]);
  });

  it.each([
    ['is loading', () => new Promise(() => {})],
    ['failed to load', () => Promise.reject(new ApiError('offline'))],
  ])('stays when the company %s', async (_state, getCompany) => {
    seedSavedCompany({ totalCount: 30 });

    await renderCompany({}, { getCompany });

    expect(getSavedCompanies()).toMatchObject([{ lastSeenCount: 30 }]);
  });
});

describe('lastSeenAt', () => {
  afterEach(() => syncServerClock(new Date().toISOString()));

  it("follows the server's clock when the device's is a day ahead", async () => {
    seedSavedCompany();
    syncServerClock(YESTERDAY);

    await renderCompany();

    expect(Date.parse(getSavedCompanies()[0].lastSeenAt)).toBeLessThan(Date.parse(NOW));
  });

  it('does not advance on return from Detail, which loads no newer records', async () => {
    seedSavedCompany();
    await renderCompany({ records: { items: buildCertifications(1), nextCursor: null } });
    const [{ lastSeenAt }] = getSavedCompanies();
    await pressElement(screen.getByTestId('record-row'));
    await advanceTime(10_000);

    await pressButton('Back');

    expect(getSavedCompanies()).toMatchObject([{ lastSeenAt }]);
  });
});

describe('new records', () => {
  it('marks only the rows collected since the last visit', async () => {
    seedVisit(YESTERDAY, { totalCount: 35 });
    const items = [
      buildCertification({ id: 'new', collectedAt: subtractHours(NOW, 23) }),
      buildCertification({ id: 'seen', collectedAt: subtractHours(NOW, 25) }),
    ];

    await renderCompany({ records: { items, nextCursor: null } });

    const [newRow, seenRow] = screen.getAllByTestId('record-row');
    expect(within(newRow).getByText('New')).toBeOnTheScreen();
    expect(within(seenRow).queryByText('New')).not.toBeOnTheScreen();
  });

  it('requests what was collected since the last visit', async () => {
    seedVisit(YESTERDAY, { totalCount: 35 });

    const apiClient = await renderCompany({ company: buildCompany({ totalCount: 36 }) });

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      companyId: 'company-1',
      collectedAfter: YESTERDAY,
    });
  });

  it('requests nothing when the count has not grown', async () => {
    seedVisit(YESTERDAY, { totalCount: 36 });

    const apiClient = await renderCompany({ company: buildCompany({ totalCount: 36 }) });

    expect(apiClient.searchCertifications).not.toHaveBeenCalled();
  });

  it('shows the first three above the charts', async () => {
    seedVisit(YESTERDAY, { totalCount: 31 });

    await renderCompany(
      {},
      { searchCertifications: () => buildSearchPage({ items: buildCertifications(5) }) },
    );

    expect(within(await screen.findByTestId('new-records')).getAllByText('New')).toHaveLength(3);
  });

  it('shows the rest on "See all"', async () => {
    seedVisit(YESTERDAY, { totalCount: 31 });
    await renderCompany(
      {},
      { searchCertifications: () => buildSearchPage({ items: buildCertifications(5) }) },
    );
    const section = within(await screen.findByTestId('new-records'));

    await pressButton('See all');

    expect(section.getAllByText('New')).toHaveLength(5);
  });
});
