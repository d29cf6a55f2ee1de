// This import installs the Reanimated mock, which gesture-handler must load after.
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { advanceTime } from './renderApp';

const ROW_LAYOUT = { width: 358, height: 90 };

/** Drags the swipeable row that contains `text` to the left by `distance` points. */
export async function swipeRowLeft(text, distance = 200) {
  const row = screen.UNSAFE_getAllByType(Swipeable).find((item) => within(item).queryByText(text));
  fireEvent(within(row).getByText(text), 'layout', { nativeEvent: { layout: ROW_LAYOUT } });
  await firePan(row.findByType(GestureDetector).props.gesture, { translationX: -distance });
}

export async function dragSheetDown(distance) {
  await firePan(getByGestureTestId('sheet-drag'), { translationY: distance });
}

async function firePan(gesture, translation) {
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  // The first pass delivers the gesture's callback, the second that of the animation it starts.
  await advanceTime(0);
  await advanceTime(0);
}
