import { selectAxisLabels } from './axisLabels';

// At this size, three letters are 27 wide and two digits are 14 wide.
const FONT_SIZE = 10;

function selectTexts(texts, { spacing, firstX = 100 }) {
  const labels = texts.map((text, index) => ({ text, x: firstX + index * spacing }));
  return selectAxisLabels(labels, FONT_SIZE).map(({ text }) => text);
}

it('keeps every label when all fit', () => {
  expect(selectTexts(['Jan', 'Feb', 'Mar'], { spacing: 28 })).toEqual(['Jan', 'Feb', 'Mar']);
});

it('keeps every second label, ending with the last, when neighbours would overlap', () => {
  expect(selectTexts(['Jan', 'Feb', 'Mar', 'Apr'], { spacing: 26 })).toEqual(['Feb', 'Apr']);
});

it('spaces labels by the longest one', () => {
  expect(selectTexts(['8', '9', '10'], { spacing: 13 })).toEqual(['8', '10']);
});

it('moves the first label inside the left edge', () => {
  const labels = [
    { text: 'Jan', x: 0 },
    { text: 'Feb', x: 45 },
  ];

  expect(selectAxisLabels(labels, FONT_SIZE)[0]).toEqual({ text: 'Jan', x: 13.5 });
});

it('drops the first label when moving it would overlap the second', () => {
  expect(selectTexts(['Jan', 'Feb'], { spacing: 40, firstX: 0 })).toEqual(['Feb']);
});

it('keeps a single label', () => {
  expect(selectTexts(['Jan'], { spacing: 0 })).toEqual(['Jan']);
});

it('accepts an axis without labels', () => {
  expect(selectTexts([], { spacing: 0 })).toEqual([]);
});
