import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    // Without `queue`, VoiceOver speaks only the last of several errors that appear together.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
