import type { SourceSplit } from '@/domain/sourceSplit';

import { BAND_SCALE } from './indexScales';
import type { Plot } from './plot';
import type { Rectangle } from './rectangle';

const BAR_TO_BAND_RATIO = 0.66;
const MAX_BAR_WIDTH = 36;
const CORNER_RADIUS = 3;
const SEGMENT_GAP = 1;
// One record among thousands would otherwise look like none.
const MIN_SEGMENT_HEIGHT = 2;

type StackedBar = Record<keyof SourceSplit, Rectangle>;

function getSegmentHeight(count: number, plot: Plot, gap: number): number {
  if (count === 0) return 0;
  return Math.max(MIN_SEGMENT_HEIGHT, (count / plot.maxValue) * plot.height - gap);
}

/** Stacks KC on RRA. The gap is taken from KC, so that a bar's top is at its total. */
export function layOutBars(splits: readonly SourceSplit[], plot: Plot): StackedBar[] {
  const width = Math.min(MAX_BAR_WIDTH, (plot.width / splits.length) * BAR_TO_BAND_RATIO);
  return splits.map(({ rra, kc }, index) => {
    const x = BAND_SCALE.getX(index, splits.length, plot.width) - width / 2;
    const column = { x, width, radius: CORNER_RADIUS };
    const gap = rra > 0 ? SEGMENT_GAP : 0;
    const rraHeight = getSegmentHeight(rra, plot, 0);
    const kcHeight = getSegmentHeight(kc, plot, gap);
    const rraY = plot.height - rraHeight;
    return {
      rra: { ...column, y: rraY, height: rraHeight },
      kc: { ...column, y: rraY - gap - kcHeight, height: kcHeight },
    };
  });
}
