import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message`. Only Android announces the content of an `aria-live` element. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}

/** Calls `announceOnIos` when `message` appears or changes. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceOnIos(message);
  }, [message]);
}
