import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

jest.mock('@/components/saved/SavedEmptyState', () => ({
  SavedEmptyState: () => {
    throw new Error('render failed');
  },
}));

it('leads from an unknown route to Home', async () => {
  await renderApp({ initialUrl: '/unknown-route' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows a render error with Retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();

  await renderApp({ initialUrl: '/saved' });

  expect(screen.getByText('Could not show this screen')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it("says so when the device's data cannot be read", async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));

  await renderApp();

  expect(screen.getByText('Could not read your saved data. Restart the app.')).toBeOnTheScreen();
});
