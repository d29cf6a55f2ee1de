import { POINT_SCALE } from './indexScales';
import { getValueY, type Plot, type Point } from './plot';
import { buildRectanglePath } from './rectangle';

export const MARKER_RADIUS = 5;

/**
 * The coordinates are the keys `x0`, `y0`, `x1` and so on, and not arrays: Reanimated animates any
 * array of 16 numbers as a transformation matrix.
 */
export type Polyline = { baselineY: number; [coordinate: string]: number };

export function layOutLine(values: readonly number[], plot: Plot): Polyline {
  const line: Polyline = { baselineY: plot.height };
  values.forEach((value, index) => {
    line[`x${index}`] = POINT_SCALE.getX(index, values.length, plot.width);
    line[`y${index}`] = getValueY(value, plot);
  });
  return line;
}

function listPoints(line: Polyline): Point[] {
  'worklet';
  const points: Point[] = [];
  for (let index = 0; `x${index}` in line; index += 1) {
    points.push({ x: line[`x${index}`] ?? 0, y: line[`y${index}`] ?? 0 });
  }
  return points;
}

export function buildLinePath(line: Polyline): string {
  'worklet';
  return listPoints(line)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x},${y}`)
    .join(' ');
}

/** Encloses the area between the line and the baseline. */
export function buildAreaPath(line: Polyline): string {
  'worklet';
  if (line.x0 === undefined) return '';
  return `${buildLinePath(line)} V${line.baselineY} H${line.x0} Z`;
}

/** A circle on the last point, which is all that a line of one point shows. */
export function buildEndMarkerPath(line: Polyline): string {
  'worklet';
  const lastPoint = listPoints(line).at(-1);
  if (!lastPoint) return '';
  return buildRectanglePath({
    x: lastPoint.x - MARKER_RADIUS,
    y: lastPoint.y - MARKER_RADIUS,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    radius: MARKER_RADIUS,
  });
}
