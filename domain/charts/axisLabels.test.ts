import { selectAxisLabels } from './axisLabels';

function selectTexts(texts, { spacing, firstX = 100 }) {
  const labels = texts.map((text, index) => ({ text, x: firstX + index * spacing }));
  return selectAxisLabels(labels, { characterWidth: 10, minX: 0 }).map(({ text }) => text);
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

it('drops a label that would be cut off on the left', () => {
  expect(selectTexts(['Jan', 'Feb'], { spacing: 50, firstX: 14 })).toEqual(['Feb']);
});

it('keeps a single label', () => {
  expect(selectTexts(['Jan'], { spacing: 0 })).toEqual(['Jan']);
});

it('accepts an axis without labels', () => {
  expect(selectTexts([], { spacing: 0 })).toEqual([]);
});
