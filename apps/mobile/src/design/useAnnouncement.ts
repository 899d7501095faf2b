import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears or changes. `aria-live` is no substitute:
 * React Native implements it only on Android.
 */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
