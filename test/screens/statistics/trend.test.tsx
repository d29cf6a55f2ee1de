import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, selectSegment } from '@/test/actions';
import { tapChart } from '@/test/charts';

import { renderStatistics } from './renderStatistics';

describe('registrations over time', () => {
  it('shows the dates covered', async () => {
    await renderStatistics({ dateFrom: '2026-10-11', dateTo: '2027-01-08' });

    expect(screen.getByText('Oct 11, 2026 – Jan 8, 2027')).toBeOnTheScreen();
  });

  it('shows the total, split by source', async () => {
    await renderStatistics({
      trend: [
        { dateFrom: '2026-01-01', dateTo: '2026-12-31', rra: 1000, kc: 200 },
        { dateFrom: '2027-01-01', dateTo: '2027-01-08', rra: 30, kc: 4 },
      ],
    });

    expect(screen.getByText('1,234 records')).toBeOnTheScreen();
    expect(screen.getByText('RRA 1,030 · KC 204')).toBeOnTheScreen();
  });

  it.each([
    ['day', '2027-01-08', 'Friday, Jan 8'],
    ['week', '2027-01-02', 'Jan 2 – Jan 8'],
    ['year', '2027-01-01', '2027'],
  ])('names a selected %s', async (trendInterval, dateFrom, expectedLabel) => {
    await renderStatistics({
      trendInterval,
      trend: [{ dateFrom, dateTo: '2027-01-08', rra: 2, kc: 1 }],
    });

    await tapChart('registrations-chart', 0.5);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the records of a selected bar, also after the source changes', async () => {
    const dates = { dateFrom: '2027-01-02', dateTo: '2027-01-08' };
    const apiClient = await renderStatistics({ trend: [{ ...dates, rra: 0, kc: 3 }] });
    await tapChart('registrations-chart', 0.5);
    await selectSegment('Source', 'KC');

    await pressButton('View records');

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      ...dates,
      source: 'KC',
    });
  });
});

describe('change', () => {
  it.each([
    ['1 month', -4, '-4.0% vs previous month'],
    ['3 months', 6.2, '+6.2% vs previous 3 months'],
  ])('compares %s with the previous period', async (period, changePercent, expectedText) => {
    await renderStatistics({ changePercent });

    await pressButton(period);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no percentage for a period that the data covers in part', async () => {
    await renderStatistics({ changePercent: null });

    await pressButton('1 month');

    expect(screen.queryByText(/vs previous/)).not.toBeOnTheScreen();
  });
});

describe('growing categories', () => {
  it('shows both counts, the gain and the percentage', async () => {
    await renderStatistics({
      growingCategories: [{ key: 'toy', previousCount: 40, count: 50, changePercent: 25 }],
    });

    expect(screen.getByTestId('growing-category')).toHaveTextContent(
      /ToysFrom 40 to 50\+10\+25\.0%$/,
    );
  });

  it('shows no percentage for a category that had no records', async () => {
    await renderStatistics({
      growingCategories: [{ key: 'toy', previousCount: 0, count: 5, changePercent: null }],
    });

    expect(screen.getByTestId('growing-category')).not.toHaveTextContent(/%/);
  });

  it('opens the records of a category', async () => {
    const apiClient = await renderStatistics({
      growingCategories: [{ key: 'toy', previousCount: 4, count: 5, changePercent: 25 }],
    });

    await pressElement(screen.getByTestId('growing-category'));

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({ category: ['toy'] });
  });

  it('is left out when no category grew', async () => {
    await renderStatistics({ growingCategories: [] });

    expect(screen.queryByText('Categories that grew most')).not.toBeOnTheScreen();
  });
});
