import { SLICE_COLORS } from './colors';

export const CHART_SIZES = {
  plotHeight: 120,
  /** Space around the plot for the markers on its edges. */
  plotMargin: 8,
  valueAxisWidth: 44,
  axisLabelWidth: 96,
  lineWidth: 2.5,
  donutDiameter: 140,
  rankWidth: 22,
  /** The narrowest window, at the default text size, that fits two legend columns. */
  minTwoColumnWidth: 360,
} as const;

export const CHART_OPACITIES = { dimmed: 0.4, area: 0.24 } as const;

/** The two companies in a comparison. Blue and teal are reserved for the sources. */
export const COMPARISON_COLORS = { first: SLICE_COLORS[2], second: SLICE_COLORS[3] } as const;
