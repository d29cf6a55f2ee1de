/** Invented records and companies in the states that Detail and Saved show. */
import type { Page } from '@playwright/test';

import { createSavedCompany } from '@/domain/saved/savedCompany';
import { createSavedRecord } from '@/domain/saved/savedRecord';
import { buildCertificationDetail } from '@/test/builders/certification';
import { buildCompany } from '@/test/builders/company';

import { API_URL } from '../support/servers';
import { seedStore } from '../support/storage';

export const PHONE = buildCertificationDetail({
  id: 'phone',
  source: 'RRA',
  certNumber: 'R-C-HBE-HBS958',
  modelName: 'HB-S958N',
  productName: '5G NR 이동통신용 무선설비의 기기(3.5 GHz)(육상이동국의 송수신장치)',
  derivedModels: ['HB-S958B', 'HB-S958U', 'HB-S958W'],
  manufacturer: 'Hanbit Electronics Vietnam',
  countryOfOrigin: 'VN',
  category: 'phone',
  agencyStatus: '적합인증',
  agencyCategory: null,
});

const CHARGER = buildCertificationDetail({
  id: 'charger',
  modelName: 'QC-20U',
  productName: '전기충전기',
  companyName: '새길무역',
  certDate: '2026-12-29',
});

const ROUTER = {
  ...PHONE,
  id: 'router',
  modelName: 'AX-3000M',
  productName: '유무선 공유기',
  companyName: '(주)넷가온',
  category: 'network',
  certDate: '2024-03-05',
};

const COMPANIES = [
  buildCompany({ id: 'hanbit', name: '한빛전자(주)', totalCount: 3642 }),
  buildCompany({ id: 'sorion', name: '소리온코리아 유한회사', totalCount: 486 }),
  buildCompany({ id: 'poweron', name: '(주)파워온', totalCount: 211, lastCertDate: '2026-11-04' }),
];
const LAST_SEEN_COUNTS = [3630, 485, 211];

/** Saves a record with a note, one that is then cancelled, and one that is then no longer listed. */
export async function seedSavedItems(page: Page) {
  const [phone, ...otherRecords] = [PHONE, CHARGER, ROUTER].map((record) =>
    createSavedRecord(record, new Date()),
  );
  const companies = COMPANIES.map((company, index) => ({
    ...createSavedCompany(company, new Date()),
    lastSeenCount: LAST_SEEN_COUNTS[index],
  }));
  await seedStore(page, 'saved-records', {
    records: [{ ...phone, note: '출시 가격 확인하기' }, ...otherRecords],
  });
  await seedStore(page, 'saved-companies', { companies });
  const cancelledCharger = { ...CHARGER, status: 'cancelled', statusReason: 'revoked' };
  await stubApiReply(page, '/certifications?id=*', { items: [PHONE, cancelledCharger] });
  await stubApiReply(page, '/companies?id=*', { items: COMPANIES });
}

export async function stubApiReply(page: Page, pathGlob: string, json: object) {
  await page.route(`${API_URL}${pathGlob}`, (route) => route.fulfill({ json }));
}
