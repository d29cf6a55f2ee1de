import { selectAxisLabels } from './axisLabels';

const CHARACTER_WIDTH = 10;

function selectTexts(texts, { spacing, firstX = 100 }) {
  const labels = texts.map((text, index) => ({ text, x: firstX + index * spacing }));
  return selectAxisLabels(labels, CHARACTER_WIDTH).map(({ text }) => text);
}

it('keeps every label when all fit', () => {
  expect(selectTexts(['Jan', 'Feb', 'Mar'], { spacing: 30 })).toEqual(['Jan', 'Feb', 'Mar']);
});

it('keeps every second label, ending with the last, when neighbours would overlap', () => {
  expect(selectTexts(['Jan', 'Feb', 'Mar', 'Apr'], { spacing: 29 })).toEqual(['Feb', 'Apr']);
});

it('spaces labels by the longest one', () => {
  expect(selectTexts(['8', '9', '10'], { spacing: 15 })).toEqual(['8', '10']);
});

it('moves the first label inside the left edge', () => {
  const labels = [
    { text: 'Jan', x: 0 },
    { text: 'Feb', x: 45 },
  ];

  expect(selectAxisLabels(labels, CHARACTER_WIDTH)[0]).toEqual({ text: 'Jan', x: 15 });
});

it('drops the first label when moving it would overlap the second', () => {
  expect(selectTexts(['Jan', 'Feb'], { spacing: 44, firstX: 0 })).toEqual(['Feb']);
});

it('keeps a single label', () => {
  expect(selectTexts(['Jan'], { spacing: 0 })).toEqual(['Jan']);
});

it('accepts an axis without labels', () => {
  expect(selectTexts([], { spacing: 0 })).toEqual([]);
});
