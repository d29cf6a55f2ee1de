import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { NOW } from '@/test/clock';

import {
  applyRecordLookup,
  createSavedRecord,
  getRecordChange,
  savedRecordSchema,
} from './savedRecord';

const EXPIRED = { status: 'changed', statusReason: 'expired' };
const SANCTIONED = { status: 'changed', statusReason: 'sanctioned' };

function buildSavedRecord(overrides = {}) {
  return createSavedRecord(buildCertificationDetail(overrides), new Date(NOW));
}

it.each([
  [{}, { modelName: 'RENAMED' }, null],
  [{}, EXPIRED, 'statusChanged'],
  [EXPIRED, SANCTIONED, 'statusChanged'],
  [SANCTIONED, {}, 'statusChanged'],
  [{}, { ...EXPIRED, isRecalled: true }, 'recalled'],
  [{ isRecalled: true }, { isRecalled: true }, null],
])('reports the change from %j to %j as %s', (savedFields, currentFields, expectedChange) => {
  const saved = applyRecordLookup(buildSavedRecord(savedFields), buildCertification(currentFields));

  expect(getRecordChange(saved)).toBe(expectedChange);
});

it("drops the agency's status text when a lookup changes the status", () => {
  const saved = applyRecordLookup(
    buildSavedRecord({ agencyStatus: '적합' }),
    buildCertification(EXPIRED),
  );

  expect(saved.snapshot.agencyStatus).toBeNull();
});

it('keeps related records out of the snapshot', () => {
  const saved = buildSavedRecord({ relatedItems: [buildCertification()] });

  expect(saved.snapshot.relatedItems).toEqual([]);
});

it.each([
  [{ category: 'drone' }, { category: 'other' }],
  [
    { status: 'suspended', statusReason: 'appealed' },
    { status: 'changed', statusReason: 'unknown' },
  ],
  [
    { isRecalled: true, recalls: [{ recallType: 'imported' }] },
    { isRecalled: true, recalls: [] },
  ],
])('reads the note beside a snapshot that holds %j', (storedFields, expectedFields) => {
  const stored = { ...buildSavedRecord(storedFields), note: 'check price' };

  const saved = savedRecordSchema.parse(stored);

  expect(saved).toMatchObject({ note: 'check price', snapshot: expectedFields });
});
