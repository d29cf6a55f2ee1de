import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/sizes';
import { advanceTime, renderApp } from '@/test/renderApp';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));

it('starts below the status bar', async () => {
  await renderApp();

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: 59 });
});

it('caps its content at 720 points', async () => {
  await renderApp();

  expect(screen.getByTestId('screen-content')).toHaveStyle({ maxWidth: 720 });
});

it('scrolls its last row clear of the home bar and the tab bar', async () => {
  await renderApp();

  const style = StyleSheet.flatten(screen.getByTestId('home').props.contentContainerStyle);

  expect(style.paddingBottom).toBeGreaterThan(34 + SIZES.tabBar);
});

it.each([
  ['dismisses the keyboard on scroll', 'keyboardDismissMode', 'on-drag'],
  [
    'passes the first tap to a row while the keyboard is up',
    'keyboardShouldPersistTaps',
    'handled',
  ],
])('%s', async (_description, propName, expectedValue) => {
  await renderApp({ initialUrl: '/saved' });

  expect(screen.getByTestId('saved-records')).toHaveProp(propName, expectedValue);
});

it.each(['/certifications/charger', '/companies/saegil'])(
  'goes back to Home from a link to %s',
  async (initialUrl) => {
    await renderApp({ initialUrl });

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(0);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  },
);
