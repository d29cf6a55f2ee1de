import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { BottomOverlay, TAB_BAR_OFFSET } from './BottomOverlay';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Shows the current toast above the tab bar or the keyboard. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const [rootSegment] = useSegments();
  const offset = Math.max(rootSegment === '(tabs)' ? TAB_BAR_OFFSET : 0, useKeyboardHeight());

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? DURATIONS_MS.toastWithAction : DURATIONS_MS.toast;
    const timeout = setTimeout(dismissToast, duration);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <BottomOverlay offset={offset}>
      <Animated.View entering={FadeInDown.duration(DURATIONS_MS.transition)} style={styles.toast}>
        <Text variant="rowText" color="onFill" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="toastAction"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </BottomOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.toastFill,
  },
  message: { flex: 1 },
}));
