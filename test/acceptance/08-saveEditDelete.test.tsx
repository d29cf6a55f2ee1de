import { fireEvent, screen } from '@testing-library/react-native';

import { buildCertificationDetail } from '@/test/builders/certification';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { swipeRowLeft } from '@/test/gestures';
import { advanceTime, renderApp } from '@/test/renderApp';

async function writeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));
  await advanceTime(0);
}

it('shows a saved record with its edited note, then the empty state after a swipe', async () => {
  const record = buildCertificationDetail({ id: 'charger', modelName: 'QC-20U' });
  const apiClient = createFakeApiClient({ getCertification: () => record });
  await renderApp({ apiClient, initialUrl: '/certifications/charger' });

  fireEvent.press(await screen.findByRole('button', { name: 'Save record' }));
  fireEvent.press(screen.getByText('Add note'));
  await writeNote('check price');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Saved' }));
  fireEvent.press(await screen.findByText('check price'));
  await writeNote('check price in March');

  expect(screen.getByTestId('record-row')).toHaveTextContent(/QC-20U.*check price in March/);

  await swipeRowLeft('QC-20U');

  expect(screen.getByText('Nothing saved yet.')).toBeOnTheScreen();
  expect(screen.getByText('Tap the bookmark on any record.')).toBeOnTheScreen();
});
