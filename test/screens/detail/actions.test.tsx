import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { playSuccessHaptic } from '@/integrations/haptics';
import { seedSavedRecord } from '@/test/savedItems';

import { renderDetail } from './renderDetail';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));
jest.mock('@/integrations/haptics');

describe('copy', () => {
  it('copies the certification number and confirms it', async () => {
    await renderDetail({ certNumber: 'R-C-HBE-HBS958' });

    fireEvent.press(screen.getByRole('button', { name: 'Copy certification number' }));

    expect(await screen.findByText('Copied R-C-HBE-HBS958')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('R-C-HBE-HBS958');
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('copies a derived model', async () => {
    await renderDetail({ derivedModels: ['HB-S958B'] });

    fireEvent.press(screen.getByRole('button', { name: 'Copy HB-S958B' }));

    expect(await screen.findByText('Copied HB-S958B')).toBeOnTheScreen();
  });

  it('reports a clipboard failure', async () => {
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('clipboard is unavailable'));
    await renderDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Copy certification number' }));

    expect(await screen.findByText('Could not copy')).toBeOnTheScreen();
  });
});

describe('share', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  it('shares plain text with the status, the date and the official link', async () => {
    await renderDetail({
      source: 'KC',
      modelName: 'QC-20U',
      productName: '전기충전기',
      certNumber: 'HU07123-17001A',
      companyName: '새길무역',
      certDate: '2026-12-29',
      status: 'cancelled',
      statusReason: 'revoked',
      officialUrl: 'https://agency.example/HU07123-17001A',
    });

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(share.mock.lastCall[0].message.split('\n')).toEqual([
      '[KC] QC-20U',
      '전기충전기',
      'Certification number: HU07123-17001A',
      'Company: 새길무역',
      'Certification date: Dec 29, 2026',
      'Status: Cancelled',
      'https://agency.example/HU07123-17001A',
    ]);
  });

  it('names the recall of a conforming record', async () => {
    await renderDetail({ statusReason: null, isRecalled: true });

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(share.mock.lastCall[0].message).toContain(
      'Status: This product was recalled · Conforming',
    );
  });

  it('leaves the note out', async () => {
    seedSavedRecord({ id: 'charger', note: 'birthday gift' });
    await renderDetail({ id: 'charger' });

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(share.mock.lastCall[0].message).not.toContain('birthday gift');
  });

  it('reports a share sheet failure', async () => {
    share.mockRejectedValueOnce(new Error('no activity found'));
    await renderDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(await screen.findByText('Could not share')).toBeOnTheScreen();
  });
});

describe('official record', () => {
  it("opens the agency's page", async () => {
    await renderDetail({ officialUrl: 'https://agency.example/records/1' });

    fireEvent.press(screen.getByRole('button', { name: 'View official record' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://agency.example/records/1');
  });

  it('reports a browser failure', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('no browser is installed'));
    await renderDetail();

    fireEvent.press(screen.getByRole('button', { name: 'View official record' }));

    expect(await screen.findByText('Could not open the link')).toBeOnTheScreen();
  });
});
