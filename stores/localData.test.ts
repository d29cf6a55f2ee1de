import AsyncStorage from '@react-native-async-storage/async-storage';

import { seedSavedRecord } from '@/test/savedItems';

import { clearLocalData, loadLocalData } from './localData';
import { refreshSavedRecords, useSavedRecordsStore } from './savedRecordsStore';

const RECORDS_KEY = 'certradar:saved-records:v1';

beforeEach(clearLocalData);

it('stays cleared when a lookup reply arrives while the keys are removed', async () => {
  seedSavedRecord({ id: 'charger' });
  jest.mocked(AsyncStorage.multiRemove).mockImplementationOnce(async (keys) => {
    await AsyncStorage.multiRemove(keys);
    refreshSavedRecords(['charger'], []);
  });

  await clearLocalData();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('clears unreadable entries too', async () => {
  await AsyncStorage.setItem(RECORDS_KEY, JSON.stringify({ records: [{ note: 'private' }] }));
  await loadLocalData();

  await clearLocalData();
  seedSavedRecord();

  expect(await AsyncStorage.getItem(RECORDS_KEY)).not.toContain('private');
});

it('accepts writes again after it clears a key that could not be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('row is too big'));
  await useSavedRecordsStore.persist.rehydrate();

  await clearLocalData();
  seedSavedRecord({ note: 'check price' });

  expect(await AsyncStorage.getItem(RECORDS_KEY)).toContain('check price');
});
