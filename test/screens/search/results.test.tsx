import { screen } from '@testing-library/react-native';

import { addRecentSearch } from '@/stores/recentSearchesStore';
import { pressButton, pressElement, scrollToEnd } from '@/test/actions';
import { buildCertification, buildCertifications } from '@/test/builders/certification';
import { buildCompany } from '@/test/builders/company';
import { buildSearch } from '@/test/builders/search';
import { createPagingHandler } from '@/test/fakeSearch';
import { searchFor } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

function getHighlightedTexts() {
  return screen.queryAllByTestId('highlight').map((element) => element.props.children);
}

describe('count', () => {
  it.each([
    [{ count: 742, isCapped: false }, '742 records'],
    [{ count: 1000, isCapped: true }, '1,000+ records'],
  ])('shows %j as "%s"', async (count, expectedText) => {
    await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(31)),
      countCertifications: () => count,
    });

    await searchFor('충전');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not delay the records', async () => {
    await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(31)),
      countCertifications: () => new Promise(() => {}),
    });

    await searchFor('충전');

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
  });
});

describe('sort', () => {
  it('is newest by default', async () => {
    const apiClient = await renderSearchWithPage({ items: [buildCertification()] });

    await searchFor('충전');

    expect(screen.getByRole('radio', { name: 'Newest' })).toBeChecked();
    expect(getLastRequest(apiClient).sort).toBe('newest');
  });

  it('is not offered for a listing without a query', async () => {
    await renderSearchWithPage({ items: [buildCertification()] });

    await pressButton('Phones');

    expect(screen.getByText('1 record')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Relevance' })).not.toBeOnTheScreen();
  });

  it('changes to relevance from the first page', async () => {
    const apiClient = await renderSearch({
      searchCertifications: createPagingHandler(buildCertifications(90)),
    });
    await searchFor('충전');
    await scrollToEnd();

    await pressElement(screen.getByRole('radio', { name: 'Relevance' }));

    expect(getLastRequest(apiClient)).toMatchObject({
      q: '충전',
      sort: 'relevance',
      cursor: undefined,
    });
  });
});

describe('matches', () => {
  it("are highlighted in the record's own spelling", async () => {
    await renderSearchWithPage({
      items: [buildCertification({ modelName: 'SM-S938N' })],
      highlightTerms: ['sms938'],
    });

    await searchFor('sms938');

    expect(getHighlightedTexts()).toEqual(['SM-S938']);
  });

  it.each([
    ['nt961xgk', { derivedModels: ['NT960XGK', 'NT961XGK'] }, 'Derived model NT961XGK'],
    ['harman', { manufacturer: 'Harman International' }, 'Manufacturer Harman International'],
    ['20014', { certNumber: 'HU071127-20014A' }, 'Number HU071127-20014A'],
  ])('of "%s" outside the row add the matching value', async (term, fields, expectedText) => {
    await renderSearchWithPage({ items: [buildCertification(fields)], highlightTerms: [term] });

    await searchFor(term);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('added terms', () => {
  it.each([
    [['직류전원장치'], 'Also searched for ‘직류전원장치’'],
    [
      ['전지', '축전지', '단전지', 'battery', 'cell'],
      'Also searched for ‘전지’, ‘축전지’, ‘단전지’ and 2 more',
    ],
  ])('%j are named', async (expandedTerms, expectedText) => {
    await renderSearchWithPage({ items: [buildCertification()], expandedTerms });

    await searchFor('배터리 충전기');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an exact number', () => {
  const OUTSIDE_FILTERS_NOTE = 'An exact number is shown even outside your filters';

  it('is marked on its own row only', async () => {
    await renderSearchWithPage({ items: buildCertifications(2), exactMatchCount: 1 });

    await searchFor('HU07123-17001A');

    const [firstRow, secondRow] = screen.getAllByTestId('record-row');
    expect(firstRow).toHaveTextContent(/Exact number/);
    expect(secondRow).not.toHaveTextContent(/Exact number/);
  });

  it('has a note when it lies outside the filters', async () => {
    addRecentSearch(buildSearch('hu0712317001a', { source: 'RRA' }));
    await renderSearchWithPage({
      items: [buildCertification({ source: 'KC' })],
      exactMatchCount: 1,
    });

    await pressElement(screen.getByTestId('recent-search'));

    expect(screen.getByText(OUTSIDE_FILTERS_NOTE)).toBeOnTheScreen();
  });

  it('has no note when it lies inside the filters', async () => {
    addRecentSearch(buildSearch('hu0712317001a', { source: 'KC' }));
    await renderSearchWithPage({
      items: [buildCertification({ source: 'KC' })],
      exactMatchCount: 1,
    });

    await pressElement(screen.getByTestId('recent-search'));

    expect(screen.getByText('Exact number')).toBeOnTheScreen();
    expect(screen.queryByText(OUTSIDE_FILTERS_NOTE)).not.toBeOnTheScreen();
  });
});

describe('links', () => {
  it('open Detail from a row', async () => {
    const apiClient = await renderSearchWithPage({
      items: [buildCertification({ id: 'charger' })],
    });
    await searchFor('충전');

    await pressElement(screen.getByTestId('record-row'));

    expect(apiClient.getCertification).toHaveBeenCalledWith('charger', expect.anything());
  });

  it('open Company analysis from the company name in a row', async () => {
    const apiClient = await renderSearchWithPage({
      items: [buildCertification({ companyId: 'poweron', companyName: '(주)파워온' })],
    });
    await searchFor('충전');

    await pressElement(screen.getByText('(주)파워온'));

    expect(apiClient.getCompany).toHaveBeenCalledWith('poweron', expect.anything());
  });

  it('open Company analysis from a matching company', async () => {
    const apiClient = await renderSearchWithPage({
      items: [buildCertification()],
      companies: [buildCompany({ id: 'hanbit' })],
    });
    await searchFor('한빛');

    await pressElement(screen.getByTestId('company-row'));

    expect(apiClient.getCompany).toHaveBeenCalledWith('hanbit', expect.anything());
  });
});

it('shortens a long model name to bring a late match into view', async () => {
  await renderSearchWithPage({
    items: [buildCertification({ modelName: 'PREMIUM ULTRA SLIM NOVA' })],
    highlightTerms: ['nova'],
  });

  await searchFor('nova');

  expect(screen.getByText('… SLIM NOVA')).toBeOnTheScreen();
});
