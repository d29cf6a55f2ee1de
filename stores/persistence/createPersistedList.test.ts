import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedList } from './createPersistedList';

async function storeTags(tags) {
  await AsyncStorage.setItem('certradar:tags:v1', JSON.stringify({ tags }));
}

async function loadTagList({ knownTags = ['red', 'green', 'blue'], maxCount = 10 } = {}) {
  const list = createPersistedList({
    name: 'tags',
    field: 'tags',
    entrySchema: z.enum(knownTags),
    getId: (tag) => tag.toLowerCase(),
    maxCount,
  });
  await list.store.persist.rehydrate();
  return list;
}

it('reads the valid entries of a list that has invalid ones', async () => {
  await storeTags(['red', 7, null, 'blue']);

  const list = await loadTagList();

  expect(list.getEntries()).toEqual(['red', 'blue']);
});

it('reads a stored value that is not a list as empty', async () => {
  await storeTags('red');

  const list = await loadTagList();

  expect(list.getEntries()).toEqual([]);
});

it('keeps an unreadable entry through a write, for an app that can read it', async () => {
  await storeTags(['violet']);
  const olderList = await loadTagList({ knownTags: ['red'] });

  olderList.insertEntry('red');

  const newerList = await loadTagList({ knownTags: ['red', 'violet'] });
  expect(newerList.getEntries()).toEqual(['red', 'violet']);
});

it('prefers an entry that was saved again to its formerly unreadable copy', async () => {
  await storeTags(['RED']);
  const olderList = await loadTagList({ knownTags: ['red'] });

  olderList.insertEntry('red');

  const newerList = await loadTagList({ knownTags: ['red', 'RED'] });
  expect(newerList.getEntries()).toEqual(['red']);
});

it('keeps the entries of a stored list that is longer than maxCount', async () => {
  await storeTags(['red', 'green', 'blue']);
  const list = await loadTagList({ maxCount: 1 });

  list.removeEntry('red');

  expect(list.getEntries()).toEqual(['green', 'blue']);
});
