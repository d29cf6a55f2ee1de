import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { FONT_FAMILIES } from '@/constants/typography';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const ICON_FONT = Ionicons.getFontFamily();
const TEXT_FONT = FONT_FAMILIES.regular;

/** Every font other than `pendingFont` and `failedFont` has loaded. */
function mockFonts({ pendingFont = '', failedFont = '' }) {
  jest.mocked(useFonts).mockImplementation((fonts) => {
    const families = Object.keys(fonts);
    if (families.includes(failedFont)) return [false, new Error(`font failed: ${failedFont}`)];
    return [!families.includes(pendingFont), null];
  });
}

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

it('hides the splash screen once the fonts have loaded', async () => {
  mockFonts({});

  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it.each([ICON_FONT, TEXT_FONT])('keeps the splash screen while %s loads', async (pendingFont) => {
  mockFonts({ pendingFont });

  await renderApp();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it.each([ICON_FONT, TEXT_FONT])('opens Home when %s fails to load', async (failedFont) => {
  mockFonts({ failedFont });

  await renderApp();

  expect(await screen.findByText('New today')).toBeOnTheScreen();
});

it('still waits for the text font after the icon font has failed', async () => {
  mockFonts({ failedFont: ICON_FONT, pendingFont: TEXT_FONT });

  await renderApp();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});
