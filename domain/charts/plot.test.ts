import range from 'lodash/range';

import { getValueTicks, getValueY } from './plot';

describe('getValueTicks', () => {
  it.each([
    [1, [0, 1, 2]],
    [3, [0, 2, 4]],
    [5, [0, 3, 6]],
    [96, [0, 50, 100]],
    [100, [0, 50, 100]],
    [170, [0, 100, 200]],
    [2700, [0, 1500, 3000]],
    [1_874_302, [0, 1_000_000, 2_000_000]],
  ])('gives a largest value of %d the ticks %j', (value, expectedTicks) => {
    expect(getValueTicks([0, value])).toEqual(expectedTicks);
  });

  it.each([[[]], [[0, 0]]])('keeps a scale for the values %j', (values) => {
    expect(getValueTicks(values)).toEqual([0, 1, 2]);
  });

  it('uses only whole numbers', () => {
    const ticks = range(2000).flatMap((value) => getValueTicks([value]));

    expect(ticks.filter((tick) => !Number.isInteger(tick))).toEqual([]);
  });

  it('always reaches the largest value', () => {
    expect(range(2000).filter((value) => getValueTicks([value])[2] < value)).toEqual([]);
  });
});

describe('getValueY', () => {
  it.each([
    [0, 100],
    [1, 75],
    [4, 0],
  ])('puts %d of 4 at y = %d', (value, expectedY) => {
    expect(getValueY(value, { width: 200, height: 100, maxValue: 4 })).toBe(expectedY);
  });
});
