import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` on iOS, which does not implement `aria-live`. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
