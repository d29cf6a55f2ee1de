import { fireEvent, screen, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { buildCertification } from '@/test/builders/certification';
import { buildHome } from '@/test/builders/home';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

async function renderRow(overrides = {}) {
  const home = buildHome({ latestItems: [buildCertification(overrides)] });
  await renderApp({ apiClient: createFakeApiClient({ getHome: () => home }) });
  return screen.findByTestId('record-row');
}

it.each([
  [{ status: 'cancelled', statusReason: 'revoked' }, 'Cancelled', 'danger'],
  [{ status: 'cancelled', statusReason: 'surrendered' }, 'Cancelled', 'danger'],
  [{ status: 'changed', statusReason: 'expired' }, 'Expired', 'warning'],
  [{ status: 'changed', statusReason: 'sanctioned' }, 'Under action', 'warning'],
  [{ status: 'changed', statusReason: 'amended' }, 'Changed', 'textSecondary'],
  [{ status: 'changed', statusReason: 'unknown' }, 'Status unknown', 'textSecondary'],
  [{ isRecalled: true }, 'Recalled', 'danger'],
])('labels %j as %s in the %s colour', async (overrides, expectedLabel, expectedColor) => {
  const row = await renderRow(overrides);

  expect(within(row).getByText(expectedLabel)).toHaveStyle({ color: COLORS.light[expectedColor] });
});

it('has no status label for an active record', async () => {
  const row = await renderRow({ modelName: 'QC-20U', status: 'active', statusReason: null });

  expect(row).toHaveTextContent(/QC-20UToday/);
});

it('has no link for a record without a company', async () => {
  const row = await renderRow({ companyId: null, companyName: null });

  expect(row).toHaveTextContent(/No company listed/);
  expect(within(row).queryByRole('link')).not.toBeOnTheScreen();
});

it('gives the company link a touch height of 44 points inside its row', async () => {
  const row = await renderRow({ companyName: '새길무역' });

  const { top, bottom } = within(row).getByRole('link').props.hitSlop;
  const { lineHeight } = StyleSheet.flatten(within(row).getByText('새길무역').props.style);
  const { paddingVertical } = StyleSheet.flatten(row.props.style);

  expect(top + lineHeight + Math.min(bottom, paddingVertical)).toBe(44);
});

it('offers the company link as an accessibility action', async () => {
  const row = await renderRow({ companyId: 'saegil' });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Open company analysis' } });
  await advanceTime(0);

  expect(screen).toHavePathname('/companies/saegil');
});

it('changes "Today" to "Yesterday" at midnight KST', async () => {
  const row = await renderRow({ certDate: '2027-01-08' });

  jest.setSystemTime(new Date('2027-01-08T23:59:30+09:00'));
  await advanceTime(90_000);

  expect(row).toHaveTextContent(/Yesterday/);
});
