import { SLICE_COLORS } from './colors';

export const CHART_SIZES = {
  plotHeight: 120,
  /** Space around the plot for the markers on its edges. */
  plotMargin: 8,
  valueAxisWidth: 44,
  axisLabelWidth: 96,
  lineWidth: 2.5,
  donutDiameter: 140,
  largeDonutDiameter: 176,
  rankWidth: 22,
} as const;

export const CHART_OPACITIES = { dimmed: 0.4, area: 0.24 } as const;

/** Slices in rank order. Beyond the palette, its colours repeat at half opacity. */
export const DONUT_COLORS = [...SLICE_COLORS, ...SLICE_COLORS.map((color) => `${color}80`)];

/** The two companies in a comparison. Blue and teal are reserved for the sources. */
export const COMPARISON_COLORS = { first: SLICE_COLORS[2], second: SLICE_COLORS[3] } as const;
