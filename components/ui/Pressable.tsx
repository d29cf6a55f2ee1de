import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DURATIONS_MS, OPACITIES } from '@/constants/motion';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button by default, dimmed while it is pressed or disabled. */
export function Pressable({ style, ...pressableProps }: Props): ReactElement {
  return (
    <NativePressable
      accessibilityRole="button"
      // Without a delay, the row under the finger flashes at the start of every scroll.
      unstable_pressDelay={DURATIONS_MS.pressDelay}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
