import { screen, within } from '@testing-library/react-native';

import { pressButton, pressElement } from '@/test/actions';
import {
  buildCompanies,
  buildCompany,
  buildCompanyAnalysis,
  buildMonthlyCounts,
} from '@/test/builders/company';
import { buildSlice } from '@/test/builders/stats';
import { dragChart } from '@/test/charts';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';
import { seedSavedCompany } from '@/test/savedItems';
import { searchFor } from '@/test/searchActions';

const ALPHA = buildCompany({ id: 'alpha', name: 'Alpha' });
const BETA = buildCompany({ id: 'beta', name: 'Beta' });

/** `alpha` and `beta` are fields of each company's analysis. */
async function renderCompare({
  initialUrl = '/compare?first=alpha&second=beta',
  alpha,
  beta,
} = {}) {
  const analyses = { alpha: { company: ALPHA, ...alpha }, beta: { company: BETA, ...beta } };
  const apiClient = createFakeApiClient({
    getCompany: (id) => buildCompanyAnalysis(analyses[id]),
    listCompanies: ({ q }) => ({
      items: [ALPHA, BETA].filter(({ name }) => name.includes(q)),
      nextCursor: null,
    }),
  });
  await renderApp({ apiClient, initialUrl });
  await advanceTime(1000);
  return apiClient;
}

describe('picker', () => {
  it('opens from a company', async () => {
    await renderCompare({ initialUrl: '/companies/alpha' });

    await pressButton('Compare with another company');

    expect(screen).toHavePathnameWithParams('/compare?first=alpha');
  });

  it('picks the second company by search', async () => {
    await renderCompare({ initialUrl: '/compare?first=alpha' });
    await searchFor('Bet');

    await pressElement(screen.getByTestId('company-row'));

    expect(screen).toHaveSearchParams({ first: 'alpha', second: 'beta' });
  });

  it('picks the second company from Saved', async () => {
    seedSavedCompany(BETA);
    await renderCompare({ initialUrl: '/compare?first=alpha' });

    await pressElement(within(screen.getByTestId('saved-companies')).getByText('Beta'));

    expect(screen).toHaveSearchParams({ first: 'alpha', second: 'beta' });
  });

  it('shows five of many saved companies at first', async () => {
    buildCompanies(6).forEach((company) => seedSavedCompany(company));

    await renderCompare({ initialUrl: '/compare?first=alpha' });

    expect(
      within(screen.getByTestId('saved-companies')).getAllByTestId('company-row'),
    ).toHaveLength(5);
  });

  it('does not offer the first company', async () => {
    seedSavedCompany(ALPHA);

    await renderCompare({ initialUrl: '/compare?first=alpha' });

    expect(screen.queryByText('Alpha')).not.toBeOnTheScreen();
  });

  it('opens again on "Change company"', async () => {
    await renderCompare();

    await pressButton('Change company');

    expect(screen.getByRole('header', { name: 'Compare with' })).toBeOnTheScreen();
  });

  it('gives way to the company list when a link names no company', async () => {
    await renderCompare({ initialUrl: '/compare' });

    expect(screen).toHavePathname('/companies');
  });
});

describe('comparison', () => {
  it('shows the totals side by side', async () => {
    await renderCompare({
      alpha: { company: { ...ALPHA, totalCount: 3642 } },
      beta: { company: { ...BETA, totalCount: 486 } },
    });

    expect(screen.getAllByTestId('comparison-row')[0]).toHaveTextContent('3,642Total486');
  });

  it('sums the 12 months of each company', async () => {
    await renderCompare({
      alpha: { monthly: buildMonthlyCounts({ '2026-03': { rra: 2 }, '2027-01': { kc: 5 } }) },
      beta: { monthly: buildMonthlyCounts({ '2026-03': { kc: 1 } }) },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Last 12 months · Alpha 7 · Beta 1',
    });
  });

  it('reads out both companies for the month under the finger', async () => {
    await renderCompare({
      alpha: { monthly: buildMonthlyCounts({ '2026-03': { rra: 2 }, '2027-01': { kc: 5 } }) },
      beta: { monthly: buildMonthlyCounts({ '2026-03': { kc: 1 } }) },
    });

    await dragChart('monthly-comparison-chart', 1);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Jan 2027 · Alpha 5 · Beta 0',
    });
  });

  it('lists a category that only one company has', async () => {
    await renderCompare({
      alpha: { categories: [buildSlice({ key: 'toy', share: 100 })] },
    });

    expect(screen.getByLabelText('Alpha · Toys · 100.0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Beta · Toys · 0.0%')).toBeOnTheScreen();
  });

  it("opens one company's records of a category", async () => {
    const apiClient = await renderCompare({ beta: { categories: [buildSlice({ key: 'toy' })] } });

    await pressButton(/^Beta · Toys/);

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      companyId: 'beta',
      category: ['toy'],
    });
  });

  it('opens the analysis of a company from its name', async () => {
    await renderCompare();

    await pressElement(screen.getByRole('link', { name: /Beta/ }));

    expect(screen).toHavePathname('/companies/beta');
  });
});
