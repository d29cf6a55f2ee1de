import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatableValueObject,
  type SharedValue,
  type AnimatableValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { CHART_OPACITIES } from '@/constants/charts';
import { DURATIONS_MS } from '@/constants/motion';

const ReanimatedPath = Animated.createAnimatedComponent(Path);
const EASING = Easing.out(Easing.cubic);

/** Follows `target` on the UI thread. With reduced motion, it jumps there. */
function useTransitionValue<Value extends AnimatableValue>(
  initialValue: Value,
  target: Value,
  duration: number,
): SharedValue<Value> {
  const isMotionReduced = useReducedMotion();
  const value = useSharedValue(isMotionReduced ? target : initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration, easing: EASING }));
  }, [value, target, duration]);
  return value;
}

type Props<Geometry> = Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth'> & {
  geometry: Geometry;
  /** Where the entrance starts. Its arrays must be as long as those of every later `geometry`. */
  initialGeometry: Geometry;
  /** Must be a worklet: it runs on the UI thread in every frame. */
  buildPath: (geometry: Geometry) => string;
  isDimmed?: boolean;
};

/** A shape that moves to each new `geometry`. */
export function AnimatedPath<Geometry extends AnimatableValueObject>({
  geometry,
  initialGeometry,
  buildPath,
  isDimmed = false,
  ...pathProps
}: Props<Geometry>): ReactElement {
  const currentGeometry = useTransitionValue(initialGeometry, geometry, DURATIONS_MS.chart);
  const opacity = useTransitionValue<number>(
    1,
    isDimmed ? CHART_OPACITIES.dimmed : 1,
    DURATIONS_MS.transition,
  );
  const animatedProps = useAnimatedProps(() => ({
    d: buildPath(currentGeometry.get()),
    opacity: opacity.get(),
  }));
  return (
    <ReanimatedPath
      animatedProps={animatedProps}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
