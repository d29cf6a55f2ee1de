/** The coordinates that the bar and line charts share. The origin is the plot's top left corner. */

export type Point = { x: number; y: number };

/** `maxValue` is the value at the top edge; the bottom edge is zero. */
export type Plot = { width: number; height: number; maxValue: number };

const ROUND_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns zero and two round integer steps, the second of which reaches the largest value. */
export function getValueTicks(values: readonly number[]): [number, number, number] {
  const minStep = Math.ceil(Math.max(1, ...values) / 2);
  const magnitude = 10 ** (String(minStep).length - 1);
  const step =
    ROUND_STEP_FACTORS.map((factor) => factor * magnitude).find((value) => value >= minStep) ??
    10 * magnitude;
  return [0, step, 2 * step];
}

export function getValueY(value: number, { height, maxValue }: Plot): number {
  return height - (value / maxValue) * height;
}
