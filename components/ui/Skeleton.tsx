import { useEffect, type ReactElement } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, OPACITIES } from '@/constants/motion';
import { RADII } from '@/constants/radii';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import { useColors } from '@/contexts/ThemeContext';

/** Pulses the placeholder blocks inside it, and reads as one "Loading" element. */
export function Skeleton({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const messages = useMessages();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withTiming(OPACITIES.skeletonPulse, { duration: DURATIONS_MS.skeletonPulse });
    opacity.set(withRepeat(pulse, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={messages.common.loading}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { width?: DimensionValue; height?: number; radius?: number };

/** By default, a placeholder for one full line of text. */
export function SkeletonBlock({
  width = '100%',
  height = TEXT_VARIANTS.caption.fontSize,
  radius = RADII.badge,
}: BlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
