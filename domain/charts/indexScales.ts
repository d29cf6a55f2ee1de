import clamp from 'lodash/clamp';

/** Maps between the index of one of `count` items and its position across `width`. */
export type IndexScale = {
  getX: (index: number, count: number, width: number) => number;
  /** Returns the nearest item, also for an `x` outside the plot. */
  getIndex: (x: number, count: number, width: number) => number;
};

/** Centres each item in a band of equal width. */
export const BAND_SCALE: IndexScale = {
  getX: (index, count, width) => ((index + 0.5) * width) / count,
  getIndex: (x, count, width) => clamp(Math.floor((x / width) * count), 0, count - 1),
};

/** Puts the first and the last item on the edges, and a single item in the centre. */
export const POINT_SCALE: IndexScale = {
  getX: (index, count, width) => (count === 1 ? width / 2 : (index * width) / (count - 1)),
  getIndex: (x, count, width) => clamp(Math.round((x / width) * (count - 1)), 0, count - 1),
};
