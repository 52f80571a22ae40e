import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver, which ignores aria-live, read `message` whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
