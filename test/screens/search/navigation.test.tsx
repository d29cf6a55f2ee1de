import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { focusSearch, openResults, openSearch } from '@/components/navigation/searchLinks';
import { pressButton, pressElement } from '@/test/actions';
import { buildCertifications } from '@/test/builders/certification';
import { advanceTime, renderApp } from '@/test/renderApp';
import { getSearchField, searchFor } from '@/test/searchActions';

import { getLastRequest, renderSearch, renderSearchWithPage } from './renderSearch';

async function followLink(openLink) {
  act(openLink);
  await advanceTime(0);
}

describe('the Search tab', () => {
  it('focuses an empty field when it is opened to type', async () => {
    await renderSearch();
    await searchFor('충전기');
    await pressElement(screen.getByRole('tab', { name: 'Home' }));

    await followLink(focusSearch);

    expect(getSearchField()).toHaveDisplayValue('');
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it('replaces the earlier search when it is opened on a period', async () => {
    const apiClient = await renderSearch();
    await searchFor('충전기');

    await followLink(() => openSearch({ period: '1w' }));

    expect(getLastRequest(apiClient)).toMatchObject({ q: '', period: '1w' });
  });

  it('lists every record when it is opened without a filter', async () => {
    await renderSearchWithPage({ items: buildCertifications(1) });

    await followLink(() => openSearch());

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
  });

  it('leaves the list of every record with its chip', async () => {
    await renderSearch();
    await followLink(() => openSearch());

    await pressButton('Remove All records');

    expect(screen.getByText('Browse by category')).toBeOnTheScreen();
  });

  it('returns to the list of every record when its added filter is removed', async () => {
    await renderSearchWithPage({ items: buildCertifications(1) });
    await followLink(() => openSearch());
    await pressButton('Only KC');

    await pressButton('Remove KC');

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
  });

  it('keeps its results during a visit to Detail', async () => {
    const apiClient = await renderSearchWithPage({ items: buildCertifications(1) });
    await searchFor('충전기');
    await pressElement(screen.getByTestId('record-row'));

    await pressButton('Back');

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
    expect(apiClient.searchCertifications).toHaveBeenCalledTimes(1);
  });
});

describe('a stacked Search', () => {
  it('requests exactly the filters that it was opened with', async () => {
    const apiClient = await renderSearch();

    await followLink(() =>
      openResults({
        source: 'KC',
        categories: ['battery', 'toy'],
        countries: ['CN', 'unknown'],
        status: 'active',
        company: { id: 'hanbit', name: '한빛전자(주)' },
        dateRange: { from: '2026-11-01', to: '2026-11-30' },
      }),
    );

    expect(getLastRequest(apiClient)).toEqual({
      q: '',
      source: 'KC',
      period: 'all',
      category: ['battery', 'toy'],
      country: ['CN', 'unknown'],
      status: 'active',
      companyId: 'hanbit',
      dateFrom: '2026-11-01',
      dateTo: '2026-11-30',
      sort: 'newest',
    });
  });

  it.each(['A&B "100%" Co., Ltd. #1 (주)', 'C+D/E?', '50%22'])(
    'keeps the company name %s intact',
    async (name) => {
      await renderSearch();

      await followLink(() => openResults({ company: { id: 'company-1', name } }));

      expect(screen.getByText(name)).toBeOnTheScreen();
    },
  );

  it('searches within its company', async () => {
    const apiClient = await renderSearch();
    await followLink(() => openResults({ company: { id: 'hanbit', name: '한빛전자(주)' } }));

    await searchFor('충전기');

    expect(getLastRequest(apiClient)).toMatchObject({ q: '충전기', companyId: 'hanbit' });
  });

  it('focuses its field on request', async () => {
    await renderSearch();

    await followLink(() => openResults({ source: 'KC' }, { isFieldFocused: true }));

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it("leaves the tab's search as it was", async () => {
    await renderSearch();
    await searchFor('충전기');
    await followLink(() => openResults({ source: 'KC' }));
    await searchFor('이어폰');

    await pressButton('Back');

    expect(getSearchField()).toHaveDisplayValue('충전기');
    expect(screen.queryByRole('button', { name: 'Remove KC' })).not.toBeOnTheScreen();
  });

  it.each(['not-json', '{"source":"FCC"}'])(
    'starts empty when a link has the filters %s',
    async (filters) => {
      await renderApp({ initialUrl: `/results?filters=${encodeURIComponent(filters)}` });

      expect(screen.getByText('Browse by category')).toBeOnTheScreen();
    },
  );
});
