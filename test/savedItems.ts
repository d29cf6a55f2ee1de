/** Puts items in the saved stores, as an earlier run of the app would have. */
import { createSavedRecord } from '@/domain/saved/savedRecord';
import { saveCompany } from '@/stores/savedCompaniesStore';
import { saveRecord, useSavedRecordsStore } from '@/stores/savedRecordsStore';

import { buildCertificationDetail, buildCertifications } from './builders/certification';
import { buildCompany } from './builders/company';

export function seedSavedRecord({ note = '', ...overrides } = {}) {
  saveRecord(buildCertificationDetail(overrides), note);
}

/** The models are `MODEL-1` and up, in list order. */
export function seedSavedRecords(count) {
  const records = buildCertifications(count).map((item) =>
    createSavedRecord(buildCertificationDetail(item), new Date()),
  );
  useSavedRecordsStore.setState({ records });
}

export function seedSavedCompany(overrides = {}) {
  saveCompany(buildCompany(overrides));
}
