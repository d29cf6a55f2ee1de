import { getCompanyInitial } from './companyInitial';

it.each([
  ['한빛전자(주)', '한'],
  ['(주)파워온', '파'],
  ['㈜파워온', '파'],
  ['주식회사 다온테크', '다'],
  ['농업회사법인(주)영풍', '영'],
  ['주영조이', '주'],
  ['"iLab" Inc.', 'I'],
  ['3M', '3'],
])('gives %s the initial %s', (name, expectedInitial) => {
  expect(getCompanyInitial(name)).toBe(expectedInitial);
});
