import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { COLORS } from '@/constants/colors';
import { buildRecall } from '@/test/builders/certification';

import { renderDetail } from './renderDetail';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

it.each([
  [{ source: 'KC', statusReason: null }, 'Conforming', 'success'],
  [{ source: 'RRA', statusReason: null }, 'Listed by RRA', 'success'],
  [{ status: 'changed', statusReason: 'amended' }, 'Changed', 'textSecondary'],
  [{ status: 'changed', statusReason: 'expired' }, 'Expired', 'warning'],
  [{ status: 'changed', statusReason: 'sanctioned' }, 'Under action', 'warning'],
  [{ status: 'changed', statusReason: 'unknown' }, 'Status unknown', 'textSecondary'],
  [{ status: 'cancelled', statusReason: 'revoked' }, 'Cancelled', 'danger'],
  [{ status: 'cancelled', statusReason: 'surrendered' }, 'Cancelled', 'danger'],
])('labels %j as %s in the %s colour', async (overrides, expectedLabel, expectedColor) => {
  await renderDetail(overrides);

  expect(screen.getByText(expectedLabel)).toHaveStyle({ color: COLORS.light[expectedColor] });
});

it("quotes the agency's own status text", async () => {
  await renderDetail({ status: 'changed', statusReason: 'expired', agencyStatus: '기간만료' });

  expect(screen.getByText(/Agency wording: 기간만료/)).toBeOnTheScreen();
});

it('shows when the record was last checked, in KST', async () => {
  await renderDetail({ updatedAt: '2027-01-05T20:12:00Z' });

  expect(screen.getByText(/Last checked: Jan 6 05:12/)).toBeOnTheScreen();
});

it('says that a record comes from a file in place of the last check', async () => {
  await renderDetail({ isFromFile: true });

  expect(screen.getByText(/From a file that the agency published/)).toBeOnTheScreen();
  expect(screen.queryByText(/Last checked/)).not.toBeOnTheScreen();
});

describe('recalls', () => {
  it('puts the recall above a conforming status', async () => {
    await renderDetail({ statusReason: null, isRecalled: true, recalls: [buildRecall()] });

    const [first, second] = screen.getAllByText(/^(This product was recalled|Conforming)$/);
    expect(first).toHaveTextContent('This product was recalled');
    expect(second).toHaveTextContent('Conforming');
  });

  it.each([
    [{ publishDate: '2026-07-23', recallType: 'ordered' }, 'Jul 23, 2026 · Ordered recall'],
    [{ modelName: '말랑 점토 12색' }, '말랑 점토 12색'],
    [{ defect: '납 기준 초과' }, '납 기준 초과'],
    [{ hazard: '피부염 유발' }, '피부염 유발'],
    [{ remedy: '판매처에서 환불' }, '판매처에서 환불'],
  ])('shows %j', async (overrides, expectedText) => {
    await renderDetail({ isRecalled: true, recalls: [buildRecall(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits a field that the notice lacks', async () => {
    await renderDetail({ isRecalled: true, recalls: [buildRecall({ hazard: null })] });

    expect(screen.queryByText('Hazard')).not.toBeOnTheScreen();
  });

  it('says what to do when the notice gives no remedy', async () => {
    await renderDetail({ isRecalled: true, recalls: [buildRecall({ remedy: null })] });

    expect(screen.getByText('Read the recall notice, or ask the seller.')).toBeOnTheScreen();
  });

  it('says that a conforming status does not lift the recall', async () => {
    await renderDetail({ statusReason: null, isRecalled: true, recalls: [buildRecall()] });

    expect(screen.getByText(/The recall above applies despite this status/)).toBeOnTheScreen();
  });

  it('opens the official notice', async () => {
    const recall = buildRecall({ officialUrl: 'https://agency.example/recalls/7' });
    await renderDetail({ isRecalled: true, recalls: [recall] });

    fireEvent.press(screen.getByRole('button', { name: 'View recall notice' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://agency.example/recalls/7');
  });

  it("warns of another revision's recall without calling this product recalled", async () => {
    await renderDetail({ isRecalled: false, otherRevisionRecalls: [buildRecall()] });

    expect(screen.getByText('Another revision was recalled')).toHaveStyle({
      color: COLORS.light.warning,
    });
    expect(screen.queryByText('This product was recalled')).not.toBeOnTheScreen();
  });
});
