import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Make the screen reader speak each new `message`. iOS does not support live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
