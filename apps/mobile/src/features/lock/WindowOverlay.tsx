import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { usePlatform } from '../../platform/PlatformContext';

/** Covers the app together with its open native modals and dialogs. */
export function WindowOverlay({ children }: { children: ReactNode }) {
  const { device } = usePlatform();

  useEffect(() => {
    Keyboard.dismiss();
    device.setAlertsHidden(true);
    return () => device.setAlertsHidden(false);
  }, [device]);

  // iOS refuses to present a Modal while another one is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
