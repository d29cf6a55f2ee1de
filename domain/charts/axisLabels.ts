/** `x` is the centre of the label. */
export type AxisLabel = { text: string; x: number };

/**
 * Keeps every nth of the evenly spaced `labels`, counting from the last, so that none overlap.
 * `characterWidth` is an upper estimate, whose excess becomes the gap between labels.
 */
export function selectAxisLabels(
  labels: readonly AxisLabel[],
  characterWidth: number,
): AxisLabel[] {
  const [first, second] = labels;
  const labelWidth = Math.max(...labels.map(({ text }) => text.length)) * characterWidth;
  const stride = first && second ? Math.ceil(labelWidth / (second.x - first.x)) : 1;
  const spacedLabels = labels.filter((_, index) => (labels.length - 1 - index) % stride === 0);
  return fitFirstLabel(spacedLabels, labelWidth);
}

/** Moves a label that crosses the left edge inside it, or drops it when there is no room. */
function fitFirstLabel(labels: AxisLabel[], labelWidth: number): AxisLabel[] {
  const [first, ...rest] = labels;
  const minX = labelWidth / 2;
  if (!first || first.x >= minX) return labels;
  const hasRoom = rest.every(({ x }) => x - minX >= labelWidth);
  return hasRoom ? [{ ...first, x: minX }, ...rest] : rest;
}
