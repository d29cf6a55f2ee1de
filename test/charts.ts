// This import installs the Reanimated mock, which gesture-handler must load after.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const PLOT_WIDTH = 280;

/** A bar or line chart draws nothing until it has a width. */
export function layOutChart(testId) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH } },
  });
}

/** `ratio` is the position across the plot, from 0 to 1. */
export async function tapChart(testId, ratio) {
  layOutChart(testId);
  await fireGesture(`${testId}-tap`, [{ x: ratio * PLOT_WIDTH }]);
}

/** Drags from the left edge to `ratio` of the plot's width. */
export async function dragChart(testId, ratio) {
  layOutChart(testId);
  await fireGesture(`${testId}-drag`, [{ x: 0 }, { x: ratio * PLOT_WIDTH }]);
}

/** `turn` is the position around the ring, clockwise from the top, from 0 to 1. */
export async function tapDonut(testId, turn) {
  await fireGesture(`${testId}-tap`, [getRingPoint(testId, turn)]);
}

export async function dragDonut(testId, turn) {
  await fireGesture(`${testId}-drag`, [getRingPoint(testId, 0), getRingPoint(testId, turn)]);
}

function getRingPoint(testId, turn) {
  const radius = StyleSheet.flatten(screen.getByTestId(testId).props.style).width / 2;
  const angle = 2 * Math.PI * turn;
  return { x: radius * (1 + Math.sin(angle)), y: radius * (1 - Math.cos(angle)) };
}

async function fireGesture(gestureTestId, points) {
  // A gesture receives the callbacks of the latest render asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(0));
  const events = points.map((point) => ({ state: State.ACTIVE, ...point }));
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
