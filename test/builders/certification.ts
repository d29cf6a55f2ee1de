import { NOW, subtractHours, TODAY } from '@/test/clock';

export function buildCertification(overrides = {}) {
  return {
    id: 'certification-1',
    source: 'KC',
    certNumber: 'HU07123-17001A',
    productName: '무선 충전기 패드',
    modelName: 'MG-PAD15',
    derivedModels: [],
    companyName: '한빛전자(주)',
    companyId: 'company-1',
    manufacturer: 'Shenzhen Sample Electronics Co., Ltd.',
    countryOfOrigin: 'CN',
    category: 'power',
    certDate: TODAY,
    status: 'active',
    statusReason: null,
    isRecalled: false,
    collectedAt: subtractHours(NOW, 1),
    updatedAt: subtractHours(NOW, 1),
    discoveredAt: null,
    ...overrides,
  };
}

/** Builds records with the ids `certification-1` and up, and the models `MODEL-1` and up. */
export function buildCertifications(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildCertification({
      id: `certification-${index + 1}`,
      modelName: `MODEL-${index + 1}`,
      ...overrides,
    }),
  );
}

export function buildCertificationDetail(overrides = {}) {
  return {
    ...buildCertification(),
    agencyStatus: '적합',
    agencyCategory: '전기기기 > 직류전원장치',
    officialUrl: 'https://agency.example/certifications/HU07123-17001A',
    isFromFile: false,
    recalls: [],
    otherRevisionRecalls: [],
    revisions: [],
    relatedItems: [],
    ...overrides,
  };
}

export function buildRecall(overrides = {}) {
  return {
    id: 'recall-1',
    publishDate: '2026-07-23',
    certNumbers: ['HU07123-17001A'],
    recallType: null,
    productName: '무선 충전기 패드',
    modelName: 'MG-PAD15',
    companyName: '한빛전자(주)',
    defect: '온도 상승 기준 초과',
    hazard: '화재 위험',
    remedy: '사용을 멈추고 판매처에 교환이나 환불을 요청하세요.',
    officialUrl: 'https://agency.example/recalls/1',
    ...overrides,
  };
}
