import { screen } from '@testing-library/react-native';

import { pressButton, selectSegment } from '@/test/actions';
import { buildSlice } from '@/test/builders/stats';
import { dragDonut, tapDonut } from '@/test/charts';

import { renderStatistics } from './renderStatistics';

const TOYS_AND_PHONES = [
  buildSlice({ key: 'toy', count: 30, share: 75 }),
  buildSlice({ key: 'phone', count: 10, share: 25 }),
];
const OTHER_WITH_JAPAN_AND_UNKNOWN = buildSlice({
  key: 'other',
  members: [
    { key: 'JP', count: 2, share: 2 },
    { key: 'unknown', count: 1, share: 1 },
  ],
});

describe('donut', () => {
  it('lists each category with its share and count', async () => {
    await renderStatistics({ categories: TOYS_AND_PHONES });

    expect(screen.getByRole('button', { name: 'Toys · 75.0% · 30 records' })).toHaveTextContent(
      'Toys75.0%',
    );
  });

  it.each([
    ['en', 'VN', 'Vietnam'],
    ['ko', 'VN', '베트남'],
    ['en', 'unknown', 'Unknown'],
  ])('names, in %s, the country %s', async (language, key, expectedName) => {
    await renderStatistics({ countries: [buildSlice({ key })] }, { language });

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  it('shows the total in its centre', async () => {
    await renderStatistics({ categories: TOYS_AND_PHONES });

    expect(screen.getByTestId('categories-chart')).toHaveTextContent('Total40');
  });

  it('shows the slice under a dragging finger in its centre', async () => {
    await renderStatistics({ categories: TOYS_AND_PHONES });

    await dragDonut('categories-chart', 0.9);

    expect(screen.getByTestId('categories-chart')).toHaveTextContent('Phones1025.0%');
  });

  it('has a text alternative', async () => {
    await renderStatistics({ categories: TOYS_AND_PHONES });

    expect(
      screen.getByRole('image', { name: 'By category chart · Toys 75.0% · Phones 25.0%' }),
    ).toBeOnTheScreen();
  });
});

describe('"Other"', () => {
  it('hides its members at first', async () => {
    await renderStatistics({ countries: [OTHER_WITH_JAPAN_AND_UNKNOWN] });

    expect(screen.queryByText('Japan')).not.toBeOnTheScreen();
  });

  it('expands to its members', async () => {
    await renderStatistics({ countries: [OTHER_WITH_JAPAN_AND_UNKNOWN] });

    await pressButton(/^Other/);

    expect(screen.getByRole('button', { name: 'Japan · 2.0% · 2 records' })).toBeOnTheScreen();
  });

  it.each([
    ['one member', /^Japan/, ['JP']],
    ['all members', 'View records', ['JP', 'unknown']],
  ])('opens the records of %s', async (_description, buttonName, country) => {
    const apiClient = await renderStatistics({ countries: [OTHER_WITH_JAPAN_AND_UNKNOWN] });
    await pressButton(/^Other/);

    await pressButton(buttonName);

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({ country });
  });

  it('opens its records at once when it holds only the category "Other"', async () => {
    const members = [{ key: 'other', count: 36, share: 100 }];
    const apiClient = await renderStatistics({
      categories: [buildSlice({ key: 'other', members })],
    });

    await pressButton(/^Other/);

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({ category: ['other'] });
  });
});

describe('drill-down', () => {
  it('opens the records of a tapped slice', async () => {
    const apiClient = await renderStatistics({ categories: TOYS_AND_PHONES });

    await tapDonut('categories-chart', 0.9);

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({ category: ['phone'] });
  });

  it('opens a legend row within the selected source and period', async () => {
    const dates = { dateFrom: '2026-12-10', dateTo: '2027-01-08' };
    const apiClient = await renderStatistics({ ...dates, categories: TOYS_AND_PHONES });
    await selectSegment('Source', 'KC');
    await pressButton('1 month');

    await pressButton(/^Toys/);

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      ...dates,
      source: 'KC',
      category: ['toy'],
    });
  });

  it('opens the figure on screen while another source is loading', async () => {
    const apiClient = await renderStatistics({ categories: TOYS_AND_PHONES });
    await selectSegment('Source', 'RRA');
    apiClient.setDelay(2000);
    await selectSegment('Source', 'KC');

    await pressButton(/^Toys/);

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({ source: 'RRA' });
  });

  it('returns to the same selection on Back', async () => {
    await renderStatistics({ categories: TOYS_AND_PHONES });
    await selectSegment('Source', 'KC');
    await pressButton('3 months');
    await pressButton(/^Toys/);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'KC' })).toBeSelected();
    expect(screen.getByRole('button', { name: '3 months' })).toBeSelected();
  });
});
