import sumBy from 'lodash/sumBy';

/** A record count by source. */
export type SourceSplit = { rra: number; kc: number };

export function getSplitTotal({ rra, kc }: SourceSplit): number {
  return rra + kc;
}

export function sumSplits(splits: readonly SourceSplit[]): SourceSplit {
  return { rra: sumBy(splits, 'rra'), kc: sumBy(splits, 'kc') };
}
