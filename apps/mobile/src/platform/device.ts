import type { Unsubscribe } from './subscription';

export type AppState = 'active' | 'inactive' | 'background';

export interface Device {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** IANA name of the system time zone. */
  getTimeZone: () => string;
  /** Monotonic, and continues while the device sleeps. Setting the clock does not affect it. */
  getUptimeMs: () => number;
  onAppStateChange: (listener: (state: AppState) => void) => Unsubscribe;
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  onConnectivityChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Hides the open alerts on iOS, where their windows lie above every view of the app. */
  setAlertsHidden: (isHidden: boolean) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Hides the app's content in the app switcher while enabled. */
  setPrivacyScreen: (isEnabled: boolean) => void;
}
