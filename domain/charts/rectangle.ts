export type Rectangle = { x: number; y: number; width: number; height: number; radius: number };

/** The corner radius shrinks to fit a small rectangle. */
export function buildRectanglePath({ x, y, width, height, radius }: Rectangle): string {
  'worklet';
  const inset = Math.min(radius, width / 2, height / 2);
  const corner = `A${inset},${inset} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + inset},${y}`,
    `H${right - inset} ${corner} ${right},${y + inset}`,
    `V${bottom - inset} ${corner} ${right - inset},${bottom}`,
    `H${x + inset} ${corner} ${x},${bottom - inset}`,
    `V${y + inset} ${corner} ${x + inset},${y}`,
    'Z',
  ].join(' ');
}
