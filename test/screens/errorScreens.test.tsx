import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

it('leads from an unknown route to Home', async () => {
  await renderApp({ initialUrl: '/unknown-route' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it("says so when the device's data cannot be read", async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));

  await renderApp();

  expect(screen.getByText('Could not read your saved data. Restart the app.')).toBeOnTheScreen();
});
