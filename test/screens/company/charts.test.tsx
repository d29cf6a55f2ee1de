import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { buildMonthlyCounts } from '@/test/builders/company';
import { dragChart, layOutChart, tapChart } from '@/test/charts';

import { renderCompany } from './renderCompany';

const BARS = 'registrations-chart';
const NOVEMBER_POSITION = 9.5 / 12;

function adjustChart(actionName) {
  fireEvent(screen.getByTestId(BARS), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('cumulative line', () => {
  const cumulative = [
    { month: '2026-11', count: 1 },
    { month: '2026-12', count: 4 },
    { month: '2027-01', count: 9 },
  ];

  it('reads out its last point at first', async () => {
    await renderCompany({ cumulative });

    expect(screen.getByTestId('cumulative-card')).toHaveTextContent(/^Through Jan 20279 records/);
  });

  it('reads out the point under a dragging finger', async () => {
    await renderCompany({ cumulative });

    await dragChart('cumulative-chart', 0.45);

    expect(screen.getByTestId('cumulative-card')).toHaveTextContent(/^Through Dec 20264 records/);
  });

  it.each(['10', 'Dec 2026'])('has the axis label %s', async (expectedLabel) => {
    await renderCompany({ cumulative });

    layOutChart('cumulative-chart');

    expect(screen.getByText(expectedLabel, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('reads out a single point', async () => {
    await renderCompany({ cumulative: [{ month: '2027-01', count: 1 }] });

    await dragChart('cumulative-chart', 0.9);

    expect(screen.getByText('1 record')).toBeOnTheScreen();
  });
});

describe('monthly bars', () => {
  const monthly = buildMonthlyCounts({ '2026-11': { rra: 58, kc: 38 }, '2026-12': { kc: 4 } });

  it('sums the 12 months at first', async () => {
    await renderCompany({ monthly });

    expect(screen.getByText('100 records')).toBeOnTheScreen();
  });

  it('splits a tapped month by source', async () => {
    await renderCompany({ monthly });

    await tapChart(BARS, NOVEMBER_POSITION);

    expect(screen.getByText('RRA 58 · KC 38')).toBeOnTheScreen();
  });

  it('clears the selection on a second tap', async () => {
    await renderCompany({ monthly });
    await tapChart(BARS, NOVEMBER_POSITION);

    await tapChart(BARS, NOVEMBER_POSITION);

    expect(screen.getByText('Last 12 months')).toBeOnTheScreen();
  });

  it("opens the company's records of the selected month", async () => {
    const apiClient = await renderCompany({ monthly });
    await tapChart(BARS, NOVEMBER_POSITION);

    await pressButton('View records');

    expect(apiClient.searchCertifications.mock.lastCall[0]).toMatchObject({
      companyId: 'company-1',
      dateFrom: '2026-11-01',
      dateTo: '2026-11-30',
    });
  });

  it('returns to the selected month on Back', async () => {
    await renderCompany({ monthly });
    await tapChart(BARS, NOVEMBER_POSITION);
    await pressButton('View records');

    await pressButton('Back');

    expect(screen.getByText('96 records')).toBeOnTheScreen();
  });

  it('offers no records for a month without any', async () => {
    await renderCompany({ monthly });

    await tapChart(BARS, 0);

    expect(screen.queryByText('View records')).not.toBeOnTheScreen();
  });

  it('says so when all 12 months are empty', async () => {
    await renderCompany({ monthly: buildMonthlyCounts() });

    expect(screen.getByText('No records in this period')).toBeOnTheScreen();
  });

  it('has a text alternative', async () => {
    await renderCompany({ monthly });

    expect(
      screen.getByRole('adjustable', { name: 'Monthly registrations chart' }),
    ).toHaveAccessibilityValue({ text: 'Last 12 months · 100 records · RRA 58 · KC 42' });
  });

  it('lets a screen reader step back from the latest month', async () => {
    await renderCompany({ monthly });

    adjustChart('decrement');
    adjustChart('decrement');

    expect(screen.getByTestId(BARS)).toHaveAccessibilityValue({
      text: 'Dec 2026 · 4 records · RRA 0 · KC 4',
    });
  });

  it('stops a screen reader at the latest month', async () => {
    await renderCompany({ monthly });

    adjustChart('increment');
    adjustChart('increment');

    expect(screen.getByTestId(BARS)).toHaveAccessibilityValue({ text: /^Jan 2027/ });
  });
});
