import { act, screen } from '@testing-library/react-native';

import { RecordRow } from '@/components/records/RecordRow';
import { refreshSavedRecords, saveRecord, setRecordNote } from '@/stores/savedRecordsStore';
import { buildCertificationDetail, buildCertifications } from '@/test/builders/certification';
import { advanceTime, renderApp } from '@/test/renderApp';
import { seedSavedRecords } from '@/test/savedItems';

jest.mock('@/components/records/RecordRow', () => ({
  RecordRow: jest.fn(jest.requireActual('@/components/records/RecordRow').RecordRow),
}));

/** Returns the id of the record in each row render that `updateStore` causes. */
async function getRenderedIds(updateStore) {
  jest.mocked(RecordRow).mockClear();
  await act(async () => updateStore());
  return jest.mocked(RecordRow).mock.calls.map(([props]) => props.record.id);
}

it('renders one row when one record is saved', async () => {
  seedSavedRecords(5);
  await renderApp({ initialUrl: '/saved' });

  const ids = await getRenderedIds(() => saveRecord(buildCertificationDetail({ id: 'charger' })));

  expect(ids).toEqual(['charger']);
});

it('renders one row when one note changes', async () => {
  seedSavedRecords(5);
  await renderApp({ initialUrl: '/saved' });

  const ids = await getRenderedIds(() => setRecordNote('certification-3', 'check price'));

  expect(ids).toEqual(['certification-3']);
});

it('renders no row when a refresh changes nothing', async () => {
  seedSavedRecords(5);
  await renderApp({ initialUrl: '/saved' });
  const items = buildCertifications(5);

  const ids = await getRenderedIds(() =>
    refreshSavedRecords(
      items.map(({ id }) => id),
      items,
    ),
  );

  expect(ids).toEqual([]);
});

it('mounts only the first rows of 500 records', async () => {
  seedSavedRecords(500);

  await renderApp({ initialUrl: '/saved' });
  await advanceTime(1000);

  expect(screen.getAllByTestId('record-row').length).toBeLessThan(50);
});
