import zipObject from 'lodash/zipObject';

import { createSavedRecord } from '@/domain/saved/savedRecord';
import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';

import { buildRecordRows, buildSavedRecordRows } from './exportRows';

it('puts each value of a record under its header', () => {
  const record = buildCertification({
    source: 'KC',
    certNumber: 'CB063R121-7001A',
    productName: '완구',
    modelName: '말랑 점토',
    derivedModels: ['빨강', '파랑'],
    companyName: '새길무역',
    manufacturer: 'Yiwu Sample Toys',
    countryOfOrigin: 'CN',
    category: 'toy',
    certDate: '2021-09-14',
    status: 'changed',
    statusReason: 'expired',
    isRecalled: true,
  });

  const [headers, cells] = buildRecordRows([record], 'ko');

  expect(zipObject(headers, cells)).toEqual({
    출처: 'KC',
    인증번호: 'CB063R121-7001A',
    제품명: '완구',
    모델명: '말랑 점토',
    '파생 모델': '빨강, 파랑',
    업체: '새길무역',
    제조사: 'Yiwu Sample Toys',
    제조국: '중국',
    분야: '완구',
    인증일: '2021-09-14',
    상태: '기간만료',
    리콜: '리콜',
  });
});

it.each([
  ['KC', 'Conforming'],
  ['RRA', 'Listed by RRA'],
])('words an active %s record as "%s"', (source, expectedStatus) => {
  const [headers, cells] = buildRecordRows(
    [buildCertification({ source, status: 'active' })],
    'en',
  );

  expect(zipObject(headers, cells).Status).toBe(expectedStatus);
});

it('adds the note, the KST date of saving and the official link to a saved record', () => {
  const detail = buildCertificationDetail({ officialUrl: 'https://agency.example/1' });
  const saved = {
    ...createSavedRecord(detail, new Date('2027-01-07T20:00:00Z')),
    note: 'check price',
  };

  const [headers, cells] = buildSavedRecordRows([saved], 'en');

  expect(zipObject(headers, cells)).toMatchObject({
    Note: 'check price',
    'Date saved': '2027-01-08',
    'Official record': 'https://agency.example/1',
  });
});

it('does not give a record that is no longer listed its old status', () => {
  const saved = { ...createSavedRecord(buildCertificationDetail(), new Date()), isListed: false };

  const [headers, cells] = buildSavedRecordRows([saved], 'en');

  expect(zipObject(headers, cells).Status).toBe('No longer listed');
});
