import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Requests the permission on mount, and checks it again on each return to the app. */
export function useCameraPermission(): CameraPermission {
  const { camera, device } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    async function storeResult(result: Promise<boolean>): Promise<void> {
      const isGranted = await result.catch(() => false);
      setPermission(isGranted ? 'granted' : 'denied');
    }

    void storeResult(camera.requestPermission());
    return device.onAppStateChange((appState) => {
      if (appState === 'active') void storeResult(camera.hasPermission());
    });
  }, [camera, device]);

  return permission;
}
