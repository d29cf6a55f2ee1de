import { MESSAGES } from '.';

/** A message function is represented by its source, which contains its text. */
function listTexts(messages) {
  return typeof messages === 'object'
    ? Object.values(messages).flatMap(listTexts)
    : [String(messages)];
}

it('has no Korean in the English messages', () => {
  expect(listTexts(MESSAGES.en).filter((text) => /[가-힣]/.test(text))).toEqual([]);
});

it('never calls a product safe or uncertified', () => {
  expect(listTexts(MESSAGES.en).filter((text) => /\b(safe|uncertified)\b/i.test(text))).toEqual([]);
});

it('words a capped count in Korean without a plus sign before its counter', () => {
  expect(MESSAGES.ko.search.results.count({ count: 1000, isCapped: true })).toBe('1,000건 이상');
});
