import { fireEvent, screen } from 'expo-router/testing-library';

import { playImpactHaptic, playSuccessHaptic } from '@/integrations/haptics';
import { renderApp } from '@/test/renderApp';
import { seedSavedRecord, seedSavedRecords } from '@/test/savedItems';

import { renderDetail } from './renderDetail';

jest.mock('@/integrations/haptics');

it('keeps a record saved without a note after a restart', async () => {
  await renderDetail({ modelName: 'QC-20U' });

  fireEvent.press(screen.getByRole('button', { name: 'Save record' }));

  await renderApp({ initialUrl: '/saved' });
  expect(await screen.findByText('QC-20U')).toBeOnTheScreen();
});

it('confirms a save with a toast and a haptic', async () => {
  await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Save record' }));

  expect(screen.getByText('Record saved')).toBeOnTheScreen();
  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

it('unsaves a saved record with a haptic', async () => {
  seedSavedRecord({ id: 'charger' });
  await renderDetail({ id: 'charger' });

  fireEvent.press(screen.getByRole('button', { name: 'Unsave record' }));

  expect(screen.getByRole('button', { name: 'Save record' })).toBeOnTheScreen();
  expect(playImpactHaptic).toHaveBeenCalledTimes(1);
});

it('restores the note when an unsave is undone', async () => {
  seedSavedRecord({ id: 'charger', note: 'check price' });
  await renderDetail({ id: 'charger' });
  fireEvent.press(screen.getByRole('button', { name: 'Unsave record' }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('check price')).toBeOnTheScreen();
});

it('restores the note when an unsaved record is saved again', async () => {
  seedSavedRecord({ id: 'charger', note: 'check price' });
  await renderDetail({ id: 'charger' });
  fireEvent.press(screen.getByRole('button', { name: 'Unsave record' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save record' }));

  expect(screen.getByText('check price')).toBeOnTheScreen();
});

describe('the cap of 500 records', () => {
  it('accepts the 500th', async () => {
    seedSavedRecords(499);
    await renderDetail({ id: 'charger' });

    fireEvent.press(screen.getByRole('button', { name: 'Save record' }));

    expect(screen.getByRole('button', { name: 'Unsave record' })).toBeOnTheScreen();
  });

  it('asks to remove a record before the 501st', async () => {
    seedSavedRecords(500);
    await renderDetail({ id: 'charger' });

    fireEvent.press(screen.getByRole('button', { name: 'Save record' }));

    expect(screen.getByText('You can save up to 500 records. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save record' })).toBeOnTheScreen();
  });

  it('links to Saved from the request', async () => {
    seedSavedRecords(500);
    await renderDetail({ id: 'charger' });
    fireEvent.press(screen.getByRole('button', { name: 'Save record' }));

    fireEvent.press(screen.getByRole('button', { name: 'Manage' }));

    expect(await screen.findByRole('tab', { name: 'Records 500' })).toBeSelected();
  });
});
