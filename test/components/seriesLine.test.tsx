import { act, render, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Path } from 'react-native-svg';

import { SeriesLine } from '@/components/charts/SeriesLine';
import { DURATIONS_MS } from '@/constants/motion';
import { buildLinePath, layOutLine } from '@/domain/charts/line';

const PLOT = { width: 300, height: 100, maxValue: 20 };

beforeEach(() => jest.useFakeTimers());

// Reanimated animates an array of 16 numbers as a transformation matrix.
it.each([1, 12, 16])('ends its entrance on its %i values', (valueCount) => {
  const values = range(valueCount);
  render(<SeriesLine values={values} color="blue" plot={PLOT} hasArea={false} />);

  act(() => jest.advanceTimersByTime(2 * DURATIONS_MS.chart));

  const [line] = screen.UNSAFE_getAllByType(Path);
  expect(line.props.jestAnimatedProps.value.d).toBe(buildLinePath(layOutLine(values, PLOT)));
});
