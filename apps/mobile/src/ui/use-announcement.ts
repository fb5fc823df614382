import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ConcealmentContext } from './ConcealmentContext';

/** Makes VoiceOver read `message` when it changes. iOS has no equivalent of `aria-live`. */
export function useAnnouncement(message: string): void {
  const isConcealed = use(ConcealmentContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || isConcealed) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [isConcealed, message]);
}
