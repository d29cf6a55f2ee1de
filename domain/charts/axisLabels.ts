/** `x` is the centre of the label. */
export type AxisLabel = { text: string; x: number };

type Metrics = {
  /** An upper estimate, whose excess becomes the gap between labels. */
  characterWidth: number;
  /** The leftmost position that a label may reach. */
  minX: number;
};

/** Keeps every nth of the evenly spaced `labels`, counting from the last, so that none overlap. */
export function selectAxisLabels(
  labels: readonly AxisLabel[],
  { characterWidth, minX }: Metrics,
): AxisLabel[] {
  const [first, second] = labels;
  const labelWidth = Math.max(...labels.map(({ text }) => text.length)) * characterWidth;
  const stride = first && second ? Math.ceil(labelWidth / (second.x - first.x)) : 1;
  return labels.filter(
    ({ x }, index) => (labels.length - 1 - index) % stride === 0 && x - labelWidth / 2 >= minX,
  );
}
