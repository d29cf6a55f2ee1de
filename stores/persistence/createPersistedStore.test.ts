import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { clearDeviceStorage, writeFailureStore } from './deviceStorage';

const KEY = 'certradar:notes:v1';

function createNotesStore() {
  return createPersistedStore(
    'notes',
    z.object({
      notes: z.array(z.object({ text: z.string() })).catch([]),
      order: z.enum(['newest', 'oldest']).catch('newest'),
    }),
  );
}

async function loadNotesStore() {
  const store = createNotesStore();
  await store.persist.rehydrate();
  return store;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  writeFailureStore.setState({ failureCount: 0 });
});

describe('reading', () => {
  it('starts with the initial state when nothing is stored', async () => {
    const store = await loadNotesStore();

    expect(store.getState()).toEqual({ notes: [], order: 'newest' });
  });

  it('restores the state that an earlier run wrote', async () => {
    const earlierStore = await loadNotesStore();
    await earlierStore.setState({ notes: [{ text: '가격 확인' }], order: 'oldest' });

    const store = await loadNotesStore();

    expect(store.getState()).toEqual({ notes: [{ text: '가격 확인' }], order: 'oldest' });
  });

  it('keeps the valid fields when another field is invalid', async () => {
    await AsyncStorage.setItem(KEY, JSON.stringify({ notes: 'not a list', order: 'oldest' }));

    const store = await loadNotesStore();

    expect(store.getState()).toEqual({ notes: [], order: 'oldest' });
  });

  it('keeps an entry that has fields from a newer app version', async () => {
    await AsyncStorage.setItem(KEY, JSON.stringify({ notes: [{ text: 'first', color: 'red' }] }));

    const store = await loadNotesStore();

    expect(store.getState().notes).toEqual([{ text: 'first' }]);
  });

  it.each(['{"notes":[', 'null', '[]', ''])('uses the initial state for %p', async (text) => {
    await AsyncStorage.setItem(KEY, text);

    const store = await loadNotesStore();

    expect(store.getState()).toEqual({ notes: [], order: 'newest' });
  });
});

describe('writing', () => {
  const storedText = JSON.stringify({ notes: [{ text: 'stored' }] });

  it('writes nothing before the key was read', async () => {
    await AsyncStorage.setItem(KEY, storedText);

    await createNotesStore().setState({ notes: [] });

    expect(await AsyncStorage.getItem(KEY)).toBe(storedText);
  });

  it('writes nothing after reading the key failed', async () => {
    await AsyncStorage.setItem(KEY, storedText);
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
    const store = await loadNotesStore();

    await store.setState({ notes: [] });

    expect(await AsyncStorage.getItem(KEY)).toBe(storedText);
  });

  it('leaves the key of a newer storage version unchanged', async () => {
    await AsyncStorage.setItem('certradar:notes:v2', storedText);
    const store = await loadNotesStore();

    await store.setState({ notes: [] });

    expect(await AsyncStorage.getItem('certradar:notes:v2')).toBe(storedText);
  });

  it('reports a write that fails', async () => {
    const store = await loadNotesStore();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

    await store.setState({ order: 'oldest' });

    expect(writeFailureStore.getState().failureCount).toBe(1);
  });

  it('stores the change of a failed write with the next write', async () => {
    const store = await loadNotesStore();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
    await store.setState({ notes: [{ text: 'unsaved' }] });

    await store.setState({ order: 'oldest' });

    expect((await loadNotesStore()).getState().notes).toEqual([{ text: 'unsaved' }]);
  });
});

it("clears the app's keys of every version and no other key", async () => {
  await AsyncStorage.multiSet([
    [KEY, '{}'],
    ['certradar:notes:v2', '{}'],
    ['other-library', '{}'],
  ]);

  await clearDeviceStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual(['other-library']);
});
