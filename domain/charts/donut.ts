/** Positions around the ring are in turns: 0 is the top, and 1 is a full circle clockwise. */
import sum from 'lodash/sum';

import type { Point } from './plot';

export const HOLE_RATIO = 0.68;

/** The ring's centre is at (`radius`, `radius`). */
export type Arc = { startTurn: number; endTurn: number; radius: number };

export function layOutArcs(counts: readonly number[], radius: number): Arc[] {
  const total = sum(counts);
  if (total === 0) return [];
  return counts.map((count, index) => {
    const precedingCount = sum(counts.slice(0, index));
    return { startTurn: precedingCount / total, endTurn: (precedingCount + count) / total, radius };
  });
}

/** Returns the index of the arc in the direction of `point`, or null inside the hole. */
export function findArcIndex(arcs: readonly Arc[], point: Point): number | null {
  const index = arcs.findIndex(({ endTurn, radius }) => {
    const offsetX = point.x - radius;
    const offsetY = point.y - radius;
    const turn = (Math.atan2(offsetX, -offsetY) / (2 * Math.PI) + 1) % 1;
    return turn < endTurn && Math.hypot(offsetX, offsetY) >= radius * HOLE_RATIO;
  });
  return index === -1 ? null : index;
}

function formatPolarPoint(center: number, distance: number, turn: number): string {
  'worklet';
  const angle = turn * 2 * Math.PI;
  const x = center + distance * Math.sin(angle);
  const y = center - distance * Math.cos(angle);
  return `${Number(x.toFixed(2))},${Number(y.toFixed(2))}`;
}

/** Draws each edge in two halves, because one SVG arc cannot describe a full circle. */
export function buildArcPath({ startTurn, endTurn, radius }: Arc): string {
  'worklet';
  const holeRadius = radius * HOLE_RATIO;
  const middleTurn = (startTurn + endTurn) / 2;
  const outerEdge = `A${radius},${radius} 0 0 1`;
  const innerEdge = `A${holeRadius},${holeRadius} 0 0 0`;
  return [
    `M${formatPolarPoint(radius, radius, startTurn)}`,
    `${outerEdge} ${formatPolarPoint(radius, radius, middleTurn)}`,
    `${outerEdge} ${formatPolarPoint(radius, radius, endTurn)}`,
    `L${formatPolarPoint(radius, holeRadius, endTurn)}`,
    `${innerEdge} ${formatPolarPoint(radius, holeRadius, middleTurn)}`,
    `${innerEdge} ${formatPolarPoint(radius, holeRadius, startTurn)}`,
    'Z',
  ].join(' ');
}
