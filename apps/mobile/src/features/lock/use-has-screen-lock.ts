import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

/** Checks again on each app state change, because the user may return from the system settings. */
export function useHasScreenLock(): boolean {
  const { device, deviceAuthenticator } = usePlatform();
  const [hasScreenLock, setHasScreenLock] = useState(true);

  useEffect(() => {
    const checkScreenLock = () => void deviceAuthenticator.isAvailable().then(setHasScreenLock);
    checkScreenLock();
    return device.onAppStateChange(checkScreenLock);
  }, [device, deviceAuthenticator]);

  return hasScreenLock;
}
