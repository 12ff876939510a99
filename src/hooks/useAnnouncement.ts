import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsBeneathLock } from './useIsBeneathLock';

/** Makes the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const isBeneathLock = useIsBeneathLock();
  const announceText = useEffectEvent((text: string) => {
    if (!isBeneathLock) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
}
