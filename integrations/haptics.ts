/** Haptic feedback is optional: a device without a vibrator rejects, and the action goes on. */
import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop);
}
