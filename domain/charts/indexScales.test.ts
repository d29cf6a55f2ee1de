import { BAND_SCALE, POINT_SCALE } from './indexScales';

it('centres each item in its band', () => {
  expect([0, 1].map((index) => BAND_SCALE.getX(index, 2, 100))).toEqual([25, 75]);
});

it('finds the band under a position', () => {
  expect([49, 51].map((x) => BAND_SCALE.getIndex(x, 2, 100))).toEqual([0, 1]);
});

it('spreads points from edge to edge', () => {
  expect([0, 1, 2].map((index) => POINT_SCALE.getX(index, 3, 100))).toEqual([0, 50, 100]);
});

it('finds the point nearest to a position', () => {
  expect([24, 26].map((x) => POINT_SCALE.getIndex(x, 3, 100))).toEqual([0, 1]);
});

describe.each([
  ['BAND_SCALE', BAND_SCALE],
  ['POINT_SCALE', POINT_SCALE],
])('%s', (_name, scale) => {
  it('centres a single item', () => {
    expect(scale.getX(0, 1, 100)).toBe(50);
  });

  it('selects a single item from anywhere', () => {
    expect(scale.getIndex(99, 1, 100)).toBe(0);
  });

  it('stops at the first and the last item outside the plot', () => {
    expect([-40, 140].map((x) => scale.getIndex(x, 5, 100))).toEqual([0, 4]);
  });
});
