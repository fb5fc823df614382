import { createEmitter } from '../../dev/emitter';
import { makeAsync } from '../../dev/make-async';
import type { AppState, Device } from '../../src/platform/device';
import { DEFAULT_TIME_ZONE, setSystemTimeZone } from './system-time-zone';

interface DeviceState {
  languageTags: string[];
  timeZone: string;
  uptimeMs: number;
  isConnected: boolean;
  areAlertsHidden: boolean;
  isKeepAwakeEnabled: boolean;
  isPrivacyScreenEnabled: boolean;
  openedUrls: string[];
  openSettingsCount: number;
}

export interface FakeDevice extends Device {
  state: Readonly<DeviceState>;
  advanceUptime: (durationMs: number) => void;
  setAppState: (appState: AppState) => void;
  /** While disconnected, the app's HTTP requests fail, including those in progress. */
  setConnected: (isConnected: boolean) => void;
  setLanguageTags: (languageTags: string[]) => void;
  /** Also changes the zone of `Date` in this process until the test ends. */
  setTimeZone: (timeZone: string) => void;
}

export function createFakeDevice(): FakeDevice {
  const appStateChanges = createEmitter<AppState>();
  const connectivityChanges = createEmitter<boolean>();
  const state: DeviceState = {
    languageTags: ['en-GB'],
    timeZone: DEFAULT_TIME_ZONE,
    uptimeMs: 0,
    isConnected: true,
    areAlertsHidden: false,
    isKeepAwakeEnabled: false,
    isPrivacyScreenEnabled: false,
    openedUrls: [],
    openSettingsCount: 0,
  };

  function updateState(changes: Partial<DeviceState>): void {
    Object.assign(state, changes);
  }

  return {
    getLanguageTags: () => state.languageTags,
    getTimeZone: () => state.timeZone,
    getUptimeMs: () => state.uptimeMs,
    onAppStateChange: appStateChanges.addListener,
    onConnectivityChange(listener) {
      listener(state.isConnected);
      return connectivityChanges.addListener(listener);
    },
    openSettings: makeAsync(() => updateState({ openSettingsCount: state.openSettingsCount + 1 })),
    openUrl: makeAsync((url) => void state.openedUrls.push(url)),
    setAlertsHidden: (areAlertsHidden) => updateState({ areAlertsHidden }),
    setKeepAwake: (isKeepAwakeEnabled) => updateState({ isKeepAwakeEnabled }),
    setPrivacyScreen: (isPrivacyScreenEnabled) => updateState({ isPrivacyScreenEnabled }),
    state,
    advanceUptime: (durationMs) => updateState({ uptimeMs: state.uptimeMs + durationMs }),
    setAppState: appStateChanges.emitEvent,
    setConnected(isConnected) {
      updateState({ isConnected });
      connectivityChanges.emitEvent(isConnected);
    },
    setLanguageTags: (languageTags) => updateState({ languageTags }),
    setTimeZone(timeZone) {
      updateState({ timeZone });
      setSystemTimeZone(timeZone);
    },
  };
}
