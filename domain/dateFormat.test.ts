import { createDateFormatters } from './dateFormat';

const TODAY = '2027-01-08';

it.each([
  ['formatDate', '2027-01-01', '2027. 1. 1.', 'Jan 1, 2027'],
  ['formatMonthDay', '2027-01-01', '1월 1일', 'Jan 1'],
  ['formatWeekdayDate', '2027-01-08', '1월 8일 금요일', 'Friday, Jan 8'],
  ['formatYearMonth', '2027-01', '2027년 1월', 'Jan 2027'],
  ['formatMonth', '2027-01', '1월', 'Jan'],
  ['formatRelativeDate', '2027-01-08', '오늘', 'Today'],
  ['formatRelativeDate', '2027-01-07', '어제', 'Yesterday'],
  ['formatRelativeDate', '2027-01-05', '1월 5일', 'Jan 5'],
  ['formatRelativeDate', '2026-12-29', '2026. 12. 29.', 'Dec 29, 2026'],
  ['formatDateTime', '2027-01-07T20:04:00Z', '2027. 1. 8. 05:04 KST', 'Jan 8, 2027 05:04 KST'],
  ['formatMonthDayTime', '2027-01-07T20:04:00Z', '1월 8일 05:04', 'Jan 8 05:04'],
  ['formatRelativeDateTime', '2027-01-07T20:04:00Z', '오늘 05:04', 'Today 05:04'],
])('%s writes %s as %s and %s', (formatterName, value, expectedKorean, expectedEnglish) => {
  expect(createDateFormatters('ko', TODAY)[formatterName](value)).toBe(expectedKorean);
  expect(createDateFormatters('en', TODAY)[formatterName](value)).toBe(expectedEnglish);
});
