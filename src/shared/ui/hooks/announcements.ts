import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` if a screen reader is on. VoiceOver queues it behind the current speech. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces each new `message` on iOS, which ignores `aria-live`. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      announceMessage(message);
    }
  }, [message]);
}
