import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/test/actions';
import { renderApp } from '@/test/renderApp';
import { seedSavedRecord } from '@/test/savedItems';

async function openNoteSheet({ note = '', draft = note } = {}) {
  seedSavedRecord({ id: 'charger', note });
  await renderApp({ initialUrl: '/saved' });
  fireEvent.press(screen.getByTestId('record-row'));
  fireEvent.changeText(await screen.findByLabelText('Note'), draft);
}

it("opens with the record's note when its row is tapped", async () => {
  seedSavedRecord({ note: 'check price' });
  await renderApp({ initialUrl: '/saved' });

  fireEvent.press(screen.getByTestId('record-row'));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('check price');
});

it('removes the note when the draft is blank', async () => {
  await openNoteSheet({ note: 'check price', draft: '  ' });

  await pressButton('Save note');

  expect(screen.getByTestId('record-row')).not.toHaveTextContent(/check price/);
});

it('saves the draft on the way to Detail', async () => {
  await openNoteSheet({ draft: 'check price' });

  await pressButton('View details');

  expect(screen).toHavePathname('/certifications/charger');
  expect(screen.getByText('check price')).toBeOnTheScreen();
});

describe('the limit of 200 characters', () => {
  it('accepts 200 emoji', async () => {
    await openNoteSheet({ draft: '🔋'.repeat(200) });

    expect(screen.getByText('200/200')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeEnabled();
  });

  it('refuses 201 characters and says why', async () => {
    await openNoteSheet({ draft: '가'.repeat(201) });

    expect(screen.getByText('A note can have up to 200 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('is not enforced by the input, which would break Hangul composition', async () => {
    await openNoteSheet();

    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  });
});

describe('closing', () => {
  it('closes at once when nothing was typed', async () => {
    await openNoteSheet({ note: 'check price' });

    await pressButton('Close');

    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  });

  it('asks before it discards a draft', async () => {
    await openNoteSheet({ draft: 'unfinished' });

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the draft on "Keep editing"', async () => {
    await openNoteSheet({ draft: 'unfinished' });
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('unfinished');
  });

  it('reopens with the stored note after "Discard"', async () => {
    await openNoteSheet({ note: 'check price', draft: 'unfinished' });
    await pressButton('Close');
    await pressButton('Discard');

    fireEvent.press(screen.getByTestId('record-row'));

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('check price');
  });
});
