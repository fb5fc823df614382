import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Linking } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { Device } from '../device';

export function createDevice(): Device {
  // The default configuration polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getTimeZone,
    getUptimeMs: () => NativeVault.getUptimeMs(),
    onAppStateChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'unknown' && state !== 'extension') listener(state);
      });
      return () => subscription.remove();
    },
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) listener(isConnected);
      }),
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    setAlertsHidden: (isHidden) => NativeVault.setAlertsHidden(isHidden),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    setPrivacyScreen: (isEnabled) => NativeVault.setPrivacyScreen(isEnabled),
  };
}
