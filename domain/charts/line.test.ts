import { buildAreaPath, buildEndMarkerPath, buildLinePath, layOutLine } from './line';

const PLOT = { width: 100, height: 100, maxValue: 10 };

it('joins the values from the left edge to the right', () => {
  expect(buildLinePath(layOutLine([0, 2, 5], PLOT))).toBe('M0,100 L50,80 L100,50');
});

it('closes the area along the baseline', () => {
  expect(buildAreaPath(layOutLine([2, 5], PLOT))).toBe('M0,80 L100,50 V100 H0 Z');
});

it('centres the marker on the last value', () => {
  expect(buildEndMarkerPath(layOutLine([2, 5], PLOT))).toMatch(/^M100,45 H100 A5,5 0 0 1 105,50/);
});

it('shows a single value as a marker in the centre', () => {
  expect(buildEndMarkerPath(layOutLine([5], PLOT))).toMatch(/^M50,45/);
});

it.each([buildLinePath, buildAreaPath, buildEndMarkerPath])(
  '%p draws nothing without data',
  (buildPath) => {
    expect(buildPath(layOutLine([], PLOT))).toBe('');
  },
);
