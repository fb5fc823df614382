import { getLinkState, type Link, type LinkState } from '@vault/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

const CLOCK_CHECK_INTERVAL_MS = 10_000;

/** Follows the clock, because the stored `link.state` does not change when the link expires. */
export function useLinkState(link: Link): LinkState {
  const { clock, device } = usePlatform();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
      const unsubscribe = device.onAppStateChange(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribeToClock, () => getLinkState(link, clock.getNow()));
}
