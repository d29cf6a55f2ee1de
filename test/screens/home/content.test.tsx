import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildCertification, buildCertifications } from '@/test/builders/certification';
import { advanceTime } from '@/test/renderApp';

import { renderHome } from './renderHome';

describe('count cards', () => {
  it.each([
    ['todayCounts', 'New today'],
    ['weekCounts', 'New this week'],
    ['recordCounts', 'Total records'],
    ['companyCounts', 'Total companies'],
  ])('shows %s as "%s", split by source', async (fieldName, label) => {
    await renderHome({ [fieldName]: { total: 1205, rra: 1003, kc: 202 } });

    expect(screen.getByLabelText(`${label}: 1,205 (RRA 1,003, KC 202)`)).toBeOnTheScreen();
  });

  it('abbreviates a large count of one source', async () => {
    await renderHome({ recordCounts: { total: 812_005, rra: 812_000, kc: 5 } });

    expect(screen.getByText('RRA 812K')).toBeOnTheScreen();
  });

  it.each([
    ['New today', 'today'],
    ['New this week', '1w'],
    ['Total records', 'all'],
    ['See all', 'all'],
  ])('opens Search from "%s" on the period %s', async (label, period) => {
    const apiClient = await renderHome();

    fireEvent.press(screen.getByText(label));
    await advanceTime(0);

    expect(screen).toHavePathname('/search');
    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({ period });
  });

  it('opens the company list from "Total companies"', async () => {
    await renderHome();

    fireEvent.press(screen.getByText('Total companies'));

    expect(screen).toHavePathname('/companies');
  });

  it('explains a count of 0 on a weekend', async () => {
    jest.setSystemTime(new Date('2027-01-09T12:00:00+09:00'));

    await renderHome({ date: '2027-01-09', todayCounts: { total: 0, rra: 0, kc: 0 } });

    expect(screen.getByText('Almost nothing is registered on weekends.')).toBeOnTheScreen();
  });

  it('says that records may still come at a count of 0 on a weekday', async () => {
    await renderHome({ todayCounts: { total: 0, rra: 0, kc: 0 } });

    expect(screen.getByText(/No records yet today/)).toBeOnTheScreen();
  });
});

describe('latest registrations', () => {
  it('lists all 20 records', async () => {
    await renderHome({ latestItems: buildCertifications(20) });

    expect(screen.getAllByTestId('record-row')).toHaveLength(20);
  });

  it('shows the source, product, model, company and date of a record', async () => {
    const record = buildCertification({
      source: 'RRA',
      productName: '무선 이어폰',
      modelName: 'WF-710N',
      companyName: '소리온코리아',
      certDate: '2027-01-05',
    });

    await renderHome({ latestItems: [record] });

    const row = within(screen.getByTestId('record-row'));
    for (const text of ['RRA', '무선 이어폰', 'WF-710N', '소리온코리아', 'Jan 5']) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens Detail from a row', async () => {
    await renderHome({ latestItems: [buildCertification({ id: 'abc', modelName: 'WF-710N' })] });

    fireEvent.press(screen.getByText('WF-710N'));

    expect(screen).toHavePathname('/certifications/abc');
  });

  it('lists only the major brands once they are selected', async () => {
    await renderHome({
      latestItems: [buildCertification({ id: 'minor', modelName: 'QC-20U' })],
      majorBrandItems: [buildCertification({ id: 'major', modelName: 'SM-S958N' })],
    });

    fireEvent.press(screen.getByText('Major brands'));

    expect(screen.getByTestId('record-row')).toHaveTextContent(/SM-S958N/);
  });

  it('keeps the major brands selected after a restart', async () => {
    await renderHome();
    fireEvent.press(screen.getByText('Major brands'));

    await renderHome();

    expect(screen.getByRole('button', { name: 'Major brands' })).toBeSelected();
  });

  it("marks only the major brand's record that was discovered today", async () => {
    const majorBrandItems = [
      buildCertification({
        id: 'a',
        certDate: '2026-12-20',
        discoveredAt: '2027-01-08T05:10:00+09:00',
      }),
      buildCertification({
        id: 'b',
        certDate: '2027-01-07',
        discoveredAt: '2027-01-07T21:00:00+09:00',
      }),
    ];
    await renderHome({ majorBrandItems });

    fireEvent.press(screen.getByText('Major brands'));

    const rows = screen.getAllByTestId('record-row');
    expect(rows.map((row) => within(row).queryByText('New') !== null)).toEqual([true, false]);
  });

  it('says so when no major brand has a record', async () => {
    await renderHome({ majorBrandItems: [] });

    fireEvent.press(screen.getByText('Major brands'));

    expect(screen.getByText('Nothing from major brands yet')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it.each([
    ['About', '/about'],
    ['Model or certification number', '/search'],
  ])('opens the screen behind "%s"', async (name, pathname) => {
    await renderHome();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(screen).toHavePathname(pathname);
  });
});
