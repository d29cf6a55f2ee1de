import { getNoteLength } from './note';

it.each([
  ['an emoji', '🔋', 1],
  ['decomposed Hangul', '가격'.normalize('NFD'), 2],
  ['text with surrounding white space', ' a b\n', 3],
])('counts %s', (_description, draft, expectedLength) => {
  expect(getNoteLength(draft)).toBe(expectedLength);
});
