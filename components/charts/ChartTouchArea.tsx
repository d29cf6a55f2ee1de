import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@/domain/charts/plot';

// A touch that first moves this far vertically is left to the scroll view.
const DRAG_THRESHOLD = 8;

type Props = ViewProps & {
  testID: string;
  onDrag: (point: Point) => void;
  onTap: (point: Point) => void;
};

/** Reports taps and horizontal drags in its own coordinates. */
export function ChartTouchArea({ onDrag, onTap, ...viewProps }: Props): ReactElement {
  // The callbacks set React state, so they run on the JavaScript thread.
  const drag = Gesture.Pan()
    .withTestId(`${viewProps.testID}-drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(onDrag)
    .onUpdate(onDrag);
  const tap = Gesture.Tap()
    .withTestId(`${viewProps.testID}-tap`)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(onTap);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
