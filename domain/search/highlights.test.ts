import { findDifferingRanges, findTermRanges } from './highlights';

function sliceRanges(text, ranges) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('findTermRanges', () => {
  it.each([
    ['a Korean substring', '무선 충전기 패드', '충전', '충전'],
    ['a space', '무선 충전기 패드', '무선충전', '무선 충전'],
    ['case and a hyphen', 'SM-S938N', 'sms938', 'SM-S938'],
    ['an en dash and a zero-width space', 'SM–\u200BS938N', 'sms9', 'SM–\u200BS9'],
    ['full-width letters', 'ＳＭ－Ｓ９３８Ｎ', 's938', 'Ｓ９３８'],
    ['decomposed Hangul', '무선충전기'.normalize('NFD'), '충전', '충전'.normalize('NFD')],
    ['an earlier character that expands', '㈜파워온', '파워', '파워'],
    ['a letter that folds to two', 'Weiß GmbH', 'weiss', 'Weiß'],
    ['a curly quote', 'Men’s Watch', "men's", 'Men’s'],
    ['an earlier surrogate pair', '🧸곰 인형', '인형', '인형'],
    ['regular expression syntax', '기기(3.5 GHz)', '(3.5', '(3.5'],
  ])('handles %s', (_, text, term, expectedText) => {
    expect(sliceRanges(text, findTermRanges(text, [term]))).toEqual([expectedText]);
  });

  it('finds every occurrence of every term', () => {
    const text = '직류전원장치(충전기), 충전기';

    const ranges = findTermRanges(text, ['충전기', '직류전원장치']);

    expect(sliceRanges(text, ranges)).toEqual(['직류전원장치', '충전기', '충전기']);
  });

  it('finds nothing in a missing value', () => {
    expect(findTermRanges(null, ['충전'])).toEqual([]);
  });
});

describe('findDifferingRanges', () => {
  it('finds the look-alike characters, whatever the case and hyphens', () => {
    expect(findDifferingRanges('R-C-T0C-U10PRO', 'rctocul0pro')).toEqual([
      { start: 5, end: 6 },
      { start: 9, end: 10 },
    ]);
  });

  it('finds nothing in a text of another length', () => {
    expect(findDifferingRanges('R-C-T0C-U10PRO', 'TOC-U10')).toEqual([]);
  });
});
