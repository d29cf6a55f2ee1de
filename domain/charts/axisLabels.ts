import sumBy from 'lodash/sumBy';

/** `x` is the centre of the label. */
export type AxisLabel = { text: string; x: number };

// Upper estimates as ratios of the font size. Their excess becomes the gap between labels.
const DIGIT_WIDTH_RATIO = 0.7;
const LETTER_WIDTH_RATIO = 0.9;

function estimateWidth(text: string, fontSize: number): number {
  return (
    fontSize *
    sumBy(text, (character) => (/[\d\s]/.test(character) ? DIGIT_WIDTH_RATIO : LETTER_WIDTH_RATIO))
  );
}

/** Moves a label that crosses the left edge inside it, or drops it when there is no room. */
function fitFirstLabel([first, ...rest]: AxisLabel[], fontSize: number): AxisLabel[] {
  if (!first) return [];
  const width = estimateWidth(first.text, fontSize);
  const hasRoom = rest.every(({ text, x }) => x - estimateWidth(text, fontSize) / 2 >= width);
  return hasRoom ? [{ ...first, x: Math.max(first.x, width / 2) }, ...rest] : rest;
}

/** Keeps every nth of the evenly spaced `labels`, counting from the last, so that none overlap. */
export function selectAxisLabels(labels: readonly AxisLabel[], fontSize: number): AxisLabel[] {
  const [first, second] = labels;
  const maxWidth = Math.max(...labels.map(({ text }) => estimateWidth(text, fontSize)));
  const stride = first && second ? Math.ceil(maxWidth / (second.x - first.x)) : 1;
  const spacedLabels = labels.filter((_, index) => (labels.length - 1 - index) % stride === 0);
  return fitFirstLabel(spacedLabels, fontSize);
}
