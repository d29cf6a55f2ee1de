import type { Page } from '@playwright/test';

import {
  buildCertification,
  buildCertificationDetail,
  buildRecall,
} from '@/test/builders/certification';

import { defineScene } from './defineScene';
import { PHONE, seedSavedItems, stubApiReply } from './savedFixtures';
import { disconnectApi, failApi, stallApi } from '../support/api';

const EXPIRED = { status: 'changed', statusReason: 'expired', agencyStatus: '기간만료' };
const RECALL = buildRecall({
  recallType: 'ordered',
  modelName: '말랑 점토 세트 12색',
  defect: '붕소 용출량 기준치 초과',
  hazard: '눈과 피부를 자극할 수 있음',
  remedy: '사용을 멈추고 판매처에 교환이나 환불을 요청하세요.',
});
const TOY = buildCertificationDetail({
  certNumber: 'CB063R9000-1001A',
  modelName: '말랑 점토 세트',
  productName: '완구',
  companyName: '새길무역',
  manufacturer: 'Yiwu Sample Toys Co., Ltd.',
  category: 'toy',
  agencyCategory: '어린이용품 > 완구',
  certDate: '2021-09-14',
});
const FIRST_REVISION = {
  ...TOY,
  ...EXPIRED,
  id: 'first',
  certNumber: 'CB063R9000-1001',
  certDate: '2021-03-02',
  changeReason: null,
  isRecalled: true,
};
const LATER_REVISIONS = [...'FEDCBA'].map((letter, index) => ({
  ...TOY,
  id: `revision-${letter}`,
  certNumber: `CB063R9000-1001${letter}`,
  certDate: `${2026 - index}-09-14`,
  changeReason: index % 2 === 0 ? '파생등록' : null,
  isRecalled: letter === 'D',
}));

const RECORDS = {
  'recalled-conforming': {
    ...TOY,
    isRecalled: true,
    recalls: [{ ...RECALL, defect: null, remedy: null }],
  },
  recalled: { ...TOY, ...EXPIRED, isRecalled: true, recalls: [RECALL] },
  revisions: {
    ...TOY,
    otherRevisionRecalls: [RECALL],
    revisions: [{ ...TOY, changeReason: '파생등록' }, FIRST_REVISION],
  },
  'oldest-revision': { ...FIRST_REVISION, revisions: [...LATER_REVISIONS, FIRST_REVISION] },
  related: { ...PHONE, relatedItems: [buildCertification({ modelName: PHONE.modelName })] },
  'missing-fields': {
    ...TOY,
    modelName: null,
    companyId: null,
    companyName: null,
    manufacturer: null,
    countryOfOrigin: null,
    status: 'cancelled',
    statusReason: 'surrendered',
    agencyStatus: '반납',
    isFromFile: true,
  },
  'long-values': {
    ...PHONE,
    certNumber: 'R-R-HBE-HB-GATEWAY-PRO-MAX-2027-KR01',
    modelName: 'Hanbit Smart Home Gateway Pro Max (HB-GW2027-KR01-WHITE)',
    companyName:
      'Shenzhen Sample Intelligent Technology Development Co., Ltd. Longgang Second Branch Factory',
    manufacturer: 'SHENZHENSAMPLEINTELLIGENTTECHNOLOGYDEVELOPMENTCO.,LTD.',
    derivedModels: Array.from({ length: 54 }, (_, index) => `HB-GW${2000 + index}`),
  },
};

async function openDetail(page: Page, record) {
  await stubApiReply(page, `/certifications/${record.id}`, record);
  await page.goto(`/certifications/${record.id}`);
  await page.getByText(record.certNumber).first().waitFor();
}

for (const [name, record] of Object.entries(RECORDS)) {
  defineScene(`detail-${name}`, ({ page }) => openDetail(page, record), { isScrollable: true });
}

defineScene(
  'detail',
  async ({ page }) => {
    await seedSavedItems(page);
    await openDetail(page, PHONE);
  },
  { isScrollable: true },
);

defineScene('detail-offline-snapshot', async ({ page, messages }) => {
  await seedSavedItems(page);
  await disconnectApi(page);
  await page.goto(`/certifications/${PHONE.id}`);
  await page.getByText(messages.detail.staleCopy.offline).waitFor();
});

defineScene('detail-loading', async ({ page, messages }) => {
  await stallApi(page, '/certifications');
  await page.goto(`/certifications/${PHONE.id}`);
  await page.getByRole('heading', { name: messages.detail.title }).waitFor();
});

defineScene('detail-error', async ({ page, messages }) => {
  await failApi(page, '/certifications');
  await page.goto(`/certifications/${PHONE.id}`);
  await page.getByRole('heading', { name: messages.common.errors.server.title }).waitFor();
});
