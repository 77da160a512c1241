import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Haptics are optional feedback, so a device without an actuator is not an error.

export function playTapHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
