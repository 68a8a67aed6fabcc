import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader does not speak `role="alert"` by itself. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
