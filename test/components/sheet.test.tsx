import { fireEvent, screen } from '@testing-library/react-native';

import { dragSheetDown } from '@/test/gestures';
import { advanceTime, renderApp } from '@/test/renderApp';
import { seedSavedRecord } from '@/test/savedItems';

async function openSheet() {
  seedSavedRecord();
  await renderApp({ initialUrl: '/saved' });
  fireEvent.press(screen.getByTestId('record-row'));
  return screen.findByRole('header', { name: 'Note' });
}

it('closes on a press of the scrim', async () => {
  const title = await openSheet();

  fireEvent.press(screen.getByTestId('sheet-scrim'));
  await advanceTime(0);

  expect(title).not.toBeOnTheScreen();
});

it("closes on Android's back action", async () => {
  const title = await openSheet();

  fireEvent(title, 'requestClose');
  await advanceTime(0);

  expect(title).not.toBeOnTheScreen();
});

it('closes on a long downward drag', async () => {
  const title = await openSheet();

  await dragSheetDown(120);

  expect(title).not.toBeOnTheScreen();
});

it('stays open after a short downward drag', async () => {
  const title = await openSheet();

  await dragSheetDown(30);

  expect(title).toBeOnTheScreen();
});
