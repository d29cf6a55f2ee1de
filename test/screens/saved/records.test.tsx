import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeApiClient } from '@/test/fakeApiClient';
import { swipeRowLeft } from '@/test/gestures';
import { advanceTime, renderApp } from '@/test/renderApp';
import { seedSavedRecord, seedSavedRecords } from '@/test/savedItems';

const initialUrl = '/saved';

it('opens Search from the empty state', async () => {
  await renderApp({ initialUrl });

  fireEvent.press(screen.getByRole('button', { name: 'Find certifications' }));

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

it('lists the most recently saved record first', async () => {
  seedSavedRecord({ id: 'first', modelName: 'SAVED-FIRST' });
  seedSavedRecord({ id: 'second', modelName: 'SAVED-SECOND' });

  await renderApp({ initialUrl });

  expect(screen.getAllByTestId('record-row')[0]).toHaveTextContent(/SAVED-SECOND/);
});

it('lists records with their notes offline', async () => {
  seedSavedRecord({ modelName: 'QC-20U', note: 'check price' });
  const apiClient = createFakeApiClient();
  apiClient.setFailure('offline');

  await renderApp({ apiClient, initialUrl });

  expect(screen.getByTestId('record-row')).toHaveTextContent(/QC-20U.*check price/);
});

describe('deleting', () => {
  it('removes only the swiped record', async () => {
    seedSavedRecords(2);
    await renderApp({ initialUrl });

    await swipeRowLeft('MODEL-1');

    expect(screen.getByTestId('record-row')).toHaveTextContent(/MODEL-2/);
  });

  it('keeps a record after a short swipe', async () => {
    seedSavedRecords(1);
    await renderApp({ initialUrl });

    await swipeRowLeft('MODEL-1', 40);

    expect(screen.getByText('MODEL-1')).toBeOnTheScreen();
  });

  it('offers an accessibility action in place of the swipe', async () => {
    seedSavedRecords(1);
    await renderApp({ initialUrl });

    fireEvent(screen.getByTestId('record-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    });

    expect(await screen.findByText('Nothing saved yet.')).toBeOnTheScreen();
  });

  it('restores the record at its former index on Undo', async () => {
    seedSavedRecords(3);
    await renderApp({ initialUrl });
    await swipeRowLeft('MODEL-2');

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect((await screen.findAllByTestId('record-row'))[1]).toHaveTextContent(/MODEL-2/);
  });

  it('withdraws Undo after six seconds', async () => {
    seedSavedRecords(1);
    await renderApp({ initialUrl });
    await swipeRowLeft('MODEL-1');
    const undoButton = screen.getByRole('button', { name: 'Undo' });

    await advanceTime(6000);

    expect(undoButton).not.toBeOnTheScreen();
  });
});
