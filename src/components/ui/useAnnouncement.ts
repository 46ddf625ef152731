import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen readers when it appears. The `alert` role alone is silent on iOS. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
