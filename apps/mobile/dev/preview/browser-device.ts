import type { AppState, Device } from '../../src/platform/device';
import { createEmitter } from '../emitter';
import { makeAsync } from '../make-async';

export function createBrowserDevice(): Device {
  const appStateChanges = createEmitter<AppState>();
  const connectivityChanges = createEmitter<boolean>();
  document.addEventListener('visibilitychange', () =>
    appStateChanges.emitEvent(document.hidden ? 'background' : 'active'),
  );
  window.addEventListener('online', () => connectivityChanges.emitEvent(true));
  window.addEventListener('offline', () => connectivityChanges.emitEvent(false));

  return {
    getLanguageTags: () => [...navigator.languages],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getUptimeMs: () => performance.now(),
    onAppStateChange: appStateChanges.addListener,
    onConnectivityChange(listener) {
      listener(navigator.onLine);
      return connectivityChanges.addListener(listener);
    },
    openSettings: makeAsync(() => window.alert('On a phone, this opens the system settings.')),
    openUrl: makeAsync((url) => void window.open(url, '_blank', 'noopener')),
    setAlertsHidden: () => undefined,
    setKeepAwake: () => undefined,
    setPrivacyScreen: () => undefined,
  };
}
