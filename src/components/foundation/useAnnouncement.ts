import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks `message` whenever it changes. `aria-live` would cover Android only.
 * Covered screens stay mounted, so only the focused one speaks.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useIsFocused();
  const announce = useEffectEvent((text: string) => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  });

  useEffect(() => {
    if (message) {
      announce(message);
    }
  }, [message]);
}
