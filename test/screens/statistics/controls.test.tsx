import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, selectSegment } from '@/test/actions';
import { buildRankedCompany } from '@/test/builders/stats';
import { advanceTime } from '@/test/renderApp';

import { renderStatistics } from './renderStatistics';

describe('source and period', () => {
  it('opens on both sources and all time', async () => {
    const apiClient = await renderStatistics();

    expect(apiClient.getStats.mock.lastCall[0]).toEqual({ source: null, period: 'all' });
  });

  it.each(['RRA', 'KC'])('requests the source %s', async (source) => {
    const apiClient = await renderStatistics();

    await selectSegment('Source', source);

    expect(apiClient.getStats.mock.lastCall[0]).toMatchObject({ source });
  });

  it.each([
    ['1 month', '1m'],
    ['3 months', '3m'],
  ])('requests the period %s', async (label, period) => {
    const apiClient = await renderStatistics();

    await pressButton(label);

    expect(apiClient.getStats.mock.lastCall[0]).toMatchObject({ period });
  });

  it('keeps the previous figures, with an indicator, while a selection loads', async () => {
    const apiClient = await renderStatistics();
    apiClient.setDelay(2000);

    await pressButton('1 month');
    await advanceTime(1000);

    expect(screen.getByText('By category')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('ranking', () => {
  it('shows the rank, name and count of a company', async () => {
    await renderStatistics({
      topCompanies: [buildRankedCompany({ rank: 1, name: '(주)도담토이', count: 1680 })],
    });

    expect(screen.getByTestId('ranking-row')).toHaveTextContent('1(주)도담토이1,680');
  });

  it('opens the analysis of a company', async () => {
    await renderStatistics({ topCompanies: [buildRankedCompany({ id: 'dodam' })] });

    await pressElement(screen.getByTestId('ranking-row'));

    expect(screen).toHavePathname('/companies/dodam');
  });

  it('is left out when no record has a company', async () => {
    await renderStatistics({ topCompanies: [] });

    expect(screen.queryByText('Top 20 companies')).not.toBeOnTheScreen();
  });
});
