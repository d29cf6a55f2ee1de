import { elideLeadingText, splitByRanges } from './textRanges';

function markHighlights(segments) {
  return segments.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join('');
}

function splitByTerm(text, term) {
  const start = text.indexOf(term);
  return splitByRanges(text, [{ start, end: start + term.length }]);
}

describe('splitByRanges', () => {
  it('highlights unordered ranges', () => {
    const segments = splitByRanges('abcdef', [
      { start: 4, end: 6 },
      { start: 0, end: 1 },
    ]);

    expect(markHighlights(segments)).toBe('[a]bcd[ef]');
  });

  it('repeats no text when ranges overlap or nest', () => {
    const segments = splitByRanges('abcdef', [
      { start: 0, end: 4 },
      { start: 1, end: 2 },
      { start: 3, end: 5 },
    ]);

    expect(markHighlights(segments)).toBe('[abcd][e]f');
  });
});

describe('elideLeadingText', () => {
  it('brings a highlight past the end of the line into view', () => {
    const segments = splitByTerm(
      '특정소출력 무선기기(무선데이터통신시스템용)(블루투스 이어폰)',
      '이어폰',
    );

    expect(markHighlights(elideLeadingText(segments, { columnCount: 32 }))).toBe(
      '…(블루투스 [이어폰])',
    );
  });

  it("counts the width of the line's label", () => {
    const segments = splitByTerm('Guangdong Shunde City Nova', 'Nova');

    expect(
      markHighlights(elideLeadingText(segments, { columnCount: 32, label: 'Manufacturer' })),
    ).toBe('… City [Nova]');
  });

  it('keeps Latin text whose highlight fits on the line', () => {
    const segments = splitByTerm('Wireless Bluetooth Speaker', 'Speaker');

    expect(markHighlights(elideLeadingText(segments, { columnCount: 32 }))).toBe(
      'Wireless Bluetooth [Speaker]',
    );
  });
});
