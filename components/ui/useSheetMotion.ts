import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/motion';

const TIMING = { duration: DURATIONS_MS.transition, easing: Easing.out(Easing.cubic) };
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type SheetMotion = {
  /** Stays true until the closing animation ends. */
  isMounted: boolean;
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
};

export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const [isMounted, setIsMounted] = useState(isVisible);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(
      withTiming(isVisible ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isVisible) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isMounted, isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragOffset.get() }],
  }));

  return { isMounted, dragGesture, scrimStyle, panelStyle };
}
