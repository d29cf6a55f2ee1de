import { buildRectanglePath } from './rectangle';

it('rounds all four corners', () => {
  expect(buildRectanglePath({ x: 0, y: 0, width: 10, height: 20, radius: 2 })).toBe(
    'M2,0 H8 A2,2 0 0 1 10,2 V18 A2,2 0 0 1 8,20 H2 A2,2 0 0 1 0,18 V2 A2,2 0 0 1 2,0 Z',
  );
});

it('shrinks the corners of a rectangle that is lower than two radii', () => {
  expect(buildRectanglePath({ x: 0, y: 0, width: 10, height: 2, radius: 3 })).toContain('A1,1');
});
