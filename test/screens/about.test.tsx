import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { COLORS } from '@/constants/colors';
import { saveCompany } from '@/stores/savedCompaniesStore';
import { saveRecord, useSavedRecordsStore } from '@/stores/savedRecordsStore';
import { buildCertificationDetail } from '@/test/builders/certification';
import { buildCompany } from '@/test/builders/company';
import { buildHome, buildSource } from '@/test/builders/home';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(0);
}

describe('information', () => {
  it.each([
    ['the notice', /not an official certification body/],
    ['what RRA covers', /Phones, laptops, earphones/],
    ['what RRA does not cover', /Not covered: self-declarations/],
    ['what KC covers', /Electrical, household and children's products/],
    ['what KC does not cover', /Not covered: supplier-verified products/],
    ['that categories are an estimate', /Categories are CertRadar's estimate/],
    ['that a saved search sends its query', /query and filters of each saved search/],
  ])('states %s, also offline', async (_subject, text) => {
    const apiClient = createFakeApiClient();
    apiClient.setFailure('offline');

    await renderApp({ apiClient, initialUrl: '/about' });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("shows a source's first date and last update", async () => {
    const source = buildSource({
      firstCertDate: '2011-01-03',
      lastUpdatedAt: '2027-01-08T16:10:00+09:00',
    });
    const apiClient = createFakeApiClient({ getHome: () => buildHome({ sources: [source] }) });

    await renderApp({ apiClient, initialUrl: '/about' });

    expect(await screen.findByText('Since Jan 3, 2011\nUpdated Jan 8 16:10')).toBeOnTheScreen();
  });

  it("opens an agency's site", async () => {
    await renderApp({ initialUrl: '/about' });

    await pressText('SafetyKorea (KC)');

    expect(jest.mocked(openBrowserAsync).mock.lastCall[0]).toBe('https://www.safetykorea.kr');
  });
});

describe('settings', () => {
  it.each([
    ['ko', '앱 정보'],
    ['en', 'About'],
    ['fr', 'About'],
  ])('follows the device language %s by default', async (language, title) => {
    await renderApp({ initialUrl: '/about', language });

    expect(screen.getByRole('header', { name: title })).toBeOnTheScreen();
  });

  it('switches the language at once', async () => {
    await renderApp({ initialUrl: '/about', language: 'en' });

    await pressText('한국어');

    expect(screen.getByText('앱 정보')).toBeOnTheScreen();
  });

  it('switches to the dark appearance', async () => {
    await renderApp({ initialUrl: '/about' });

    await pressText('Dark');

    expect(screen.getByText('Settings')).toHaveStyle({ color: COLORS.dark.textStrong });
  });

  it('starts with the stored language', async () => {
    await AsyncStorage.setItem('certradar:preferences:v1', '{"language":"ko"}');

    await renderApp({ initialUrl: '/about', language: 'en' });

    expect(screen.getByText('앱 정보')).toBeOnTheScreen();
  });

  it('tells the user when a setting cannot be stored', async () => {
    await renderApp({ initialUrl: '/about' });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

    await pressText('Dark');

    expect(screen.getByText(/Could not save to this device/)).toBeOnTheScreen();
  });
});

describe('Clear local data', () => {
  async function confirmClearing() {
    await pressText('Clear local data');
    await pressText('Clear everything');
  }

  it('keeps everything when the confirmation is cancelled', async () => {
    saveRecord(buildCertificationDetail());
    await renderApp({ initialUrl: '/about' });

    await pressText('Clear local data');
    await pressText('Cancel');

    expect(useSavedRecordsStore.getState().records).toHaveLength(1);
  });

  it("empties the device's storage", async () => {
    saveRecord(buildCertificationDetail());
    saveCompany(buildCompany());
    await renderApp();
    await screen.findByText('New today');
    testRouter.navigate('/about');

    await confirmClearing();
    await advanceTime(1000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('empties a Saved tab that is already open', async () => {
    saveRecord(buildCertificationDetail());
    await renderApp({ initialUrl: '/saved' });
    testRouter.navigate('/about');

    await confirmClearing();
    testRouter.back();

    expect(await screen.findByText(/Nothing saved yet/)).toBeOnTheScreen();
  });

  it('forgets the records that were viewed', async () => {
    const apiClient = createFakeApiClient();
    await renderApp({ apiClient, initialUrl: '/certifications/viewed' });
    await advanceTime(0);
    testRouter.replace('/about');

    await confirmClearing();
    apiClient.setFailure('offline');
    testRouter.navigate('/certifications/viewed');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    await renderApp({ initialUrl: '/about' });
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('database is locked'));

    await confirmClearing();

    expect(screen.getByText('Could not clear local data. Try again.')).toBeOnTheScreen();
  });
});
