import { layOutBars } from './bars';

const PLOT = { width: 100, height: 100, maxValue: 10 };

it('stands RRA on the baseline, with a height in proportion to its count', () => {
  const [bar] = layOutBars([{ rra: 3, kc: 0 }], PLOT);

  expect(bar.rra).toMatchObject({ y: 70, height: 30 });
});

it('stacks KC on RRA, up to their total', () => {
  const [bar] = layOutBars([{ rra: 3, kc: 5 }], PLOT);

  expect(bar.kc).toMatchObject({ y: 20, height: 49 });
});

it('stands KC on the baseline when there is no RRA record', () => {
  const [bar] = layOutBars([{ rra: 0, kc: 5 }], PLOT);

  expect(bar.kc).toMatchObject({ y: 50, height: 50 });
});

it('gives a count of zero no height', () => {
  const [bar] = layOutBars([{ rra: 0, kc: 0 }], PLOT);

  expect([bar.rra.height, bar.kc.height]).toEqual([0, 0]);
});

it('keeps one record visible on a scale of a million', () => {
  const [bar] = layOutBars([{ rra: 1, kc: 0 }], { ...PLOT, maxValue: 1_000_000 });

  expect(bar.rra.height).toBe(2);
});

it('centres a single bar and limits its width', () => {
  const [bar] = layOutBars([{ rra: 1, kc: 0 }], PLOT);

  expect(bar.rra).toMatchObject({ x: 32, width: 36 });
});

it('leaves a gap between 30 bars', () => {
  const [first, second] = layOutBars(Array(30).fill({ rra: 1, kc: 0 }), PLOT);

  expect(first.rra.x + first.rra.width).toBeLessThan(second.rra.x);
});

it('lays out nothing without data', () => {
  expect(layOutBars([], PLOT)).toEqual([]);
});
