import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` whenever `key` changes. iOS has no live regions. */
export function useAnnouncement(text, key = text) {
  const announceText = useEffectEvent(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => announceText(), [key]);
}
