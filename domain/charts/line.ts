import { POINT_SCALE } from './indexScales';
import { getValueY, type Plot } from './plot';
import { buildRectanglePath } from './rectangle';

export const MARKER_RADIUS = 5;

/** The coordinates are parallel arrays, which Reanimated can interpolate. */
export type Polyline = { xs: number[]; ys: number[]; baselineY: number };

export function layOutLine(values: readonly number[], plot: Plot): Polyline {
  return {
    xs: values.map((_, index) => POINT_SCALE.getX(index, values.length, plot.width)),
    ys: values.map((value) => getValueY(value, plot)),
    baselineY: plot.height,
  };
}

export function buildLinePath({ xs, ys }: Polyline): string {
  'worklet';
  return xs.map((x, index) => `${index === 0 ? 'M' : 'L'}${x},${ys[index]}`).join(' ');
}

/** Encloses the area between the line and the baseline. */
export function buildAreaPath(line: Polyline): string {
  'worklet';
  if (line.xs.length === 0) return '';
  return `${buildLinePath(line)} V${line.baselineY} H${line.xs[0]} Z`;
}

/** A circle on the last point, which is all that a line of one point shows. */
export function buildEndMarkerPath({ xs, ys }: Polyline): string {
  'worklet';
  const x = xs.at(-1);
  const y = ys.at(-1);
  if (x === undefined || y === undefined) return '';
  return buildRectanglePath({
    x: x - MARKER_RADIUS,
    y: y - MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    radius: MARKER_RADIUS,
  });
}
