import { buildArcPath, findArcIndex, layOutArcs } from './donut';

describe('layOutArcs', () => {
  it('divides the ring in proportion to the counts', () => {
    expect(layOutArcs([3, 1], 100)).toEqual([
      { startTurn: 0, endTurn: 0.75, radius: 100 },
      { startTurn: 0.75, endTurn: 1, radius: 100 },
    ]);
  });

  it.each([[[]], [[0]]])('lays out nothing for the counts %j', (counts) => {
    expect(layOutArcs(counts, 100)).toEqual([]);
  });
});

describe('buildArcPath', () => {
  it('runs clockwise from the top', () => {
    expect(buildArcPath({ startTurn: 0, endTurn: 0.5, radius: 100 })).toMatch(
      /^M100,0 A100,100 0 0 1 200,100 A100,100 0 0 1 100,200 L100,168/,
    );
  });

  it('draws a 100% slice as two half circles on each edge', () => {
    expect(buildArcPath({ startTurn: 0, endTurn: 1, radius: 100 })).toBe(
      'M100,0 A100,100 0 0 1 100,200 A100,100 0 0 1 100,0 L100,32 A68,68 0 0 0 100,168 A68,68 0 0 0 100,32 Z',
    );
  });
});

describe('findArcIndex', () => {
  it.each([
    [{ x: 160, y: 40 }, 0],
    [{ x: 160, y: 160 }, 1],
    [{ x: 40, y: 160 }, 2],
    [{ x: 40, y: 40 }, 3],
  ])('finds at %j the quarter with index %d', (point, expectedIndex) => {
    expect(findArcIndex(layOutArcs([1, 1, 1, 1], 100), point)).toBe(expectedIndex);
  });

  it('finds nothing in the hole', () => {
    expect(findArcIndex(layOutArcs([1], 100), { x: 120, y: 100 })).toBeNull();
  });

  it('finds nothing without data', () => {
    expect(findArcIndex([], { x: 190, y: 100 })).toBeNull();
  });
});
