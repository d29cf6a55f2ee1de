import { act, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { AnimatedPath } from '@/components/charts/AnimatedPath';
import { DURATIONS_MS } from '@/constants/motion';

function buildPath({ length }) {
  'worklet';
  return `M0,0 H${length}`;
}

function createLine(length) {
  return (
    <AnimatedPath initialGeometry={{ length: 0 }} geometry={{ length }} buildPath={buildPath} />
  );
}

function getDrawnLength() {
  return Number(screen.UNSAFE_getByType(Path).props.jestAnimatedProps.value.d.split('H')[1]);
}

beforeEach(() => jest.useFakeTimers());

it('enters from its initial geometry', () => {
  render(createLine(100));

  expect(getDrawnLength()).toBe(0);
});

it('ends at its geometry', () => {
  render(createLine(100));

  act(() => jest.advanceTimersByTime(2 * DURATIONS_MS.chart));

  expect(getDrawnLength()).toBe(100);
});

it('passes between the old and the new geometry', () => {
  render(createLine(100));
  act(() => jest.advanceTimersByTime(2 * DURATIONS_MS.chart));

  screen.rerender(createLine(200));
  act(() => jest.advanceTimersByTime(DURATIONS_MS.chart / 2));

  expect(getDrawnLength()).toBeGreaterThan(100);
  expect(getDrawnLength()).toBeLessThan(200);
});
