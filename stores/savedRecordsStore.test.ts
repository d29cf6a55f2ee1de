import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { seedSavedRecord, seedSavedRecords } from '@/test/savedItems';

import { clearLocalData } from './localData';
import {
  refreshSavedRecords,
  removeSavedRecord,
  saveRecord,
  useSavedRecordsStore,
} from './savedRecordsStore';

const getRecords = () => useSavedRecordsStore.getState().records;

beforeEach(clearLocalData);

it('keeps listed a record that was saved while a lookup was in flight', () => {
  seedSavedRecord({ id: 'saved-later' });

  refreshSavedRecords(['saved-earlier'], []);

  expect(getRecords()[0].isListed).toBe(true);
});

it('does not bring back a record that was removed while a lookup was in flight', () => {
  seedSavedRecord({ id: 'charger' });
  removeSavedRecord(getRecords()[0]);

  refreshSavedRecords(['charger'], [buildCertification({ id: 'charger' })]);

  expect(getRecords()).toEqual([]);
});

it('stores a record once when it is saved twice', () => {
  seedSavedRecord({ id: 'charger', note: 'check price' });

  saveRecord(buildCertificationDetail({ id: 'charger' }));

  expect(getRecords()).toMatchObject([{ certId: 'charger', note: 'check price' }]);
});

it('refuses to restore a record into a list that is full again', () => {
  seedSavedRecords(500);
  const restore = removeSavedRecord(getRecords()[0]);
  seedSavedRecord({ id: 'charger' });

  expect(restore()).toBe(false);
});
