import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ConcealmentContext } from './ConcealmentContext';

/** Makes VoiceOver read `message` when it changes. iOS has no equivalent of `aria-live`. */
export function useAnnouncement(message: string): void {
  const isConcealed = use(ConcealmentContext);
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || isConcealed) return;
    // Unfocused screens stay mounted, and every tab renders the same sync banner.
    if (navigation && !navigation.isFocused()) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [isConcealed, message, navigation]);
}
