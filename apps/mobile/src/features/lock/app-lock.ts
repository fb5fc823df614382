import { z } from 'zod';
import { readSetting, writeSetting } from '../../database/settings';
import type { AppState } from '../../platform/device';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountServices } from '../../store/local-store';

/** The scanner, file pickers and store sheets send the app to the background too. */
const GRACE_PERIOD_MS = 120_000;

/** Absent until the lock has been offered or switched. */
const APP_LOCK_SETTING = { name: 'isAppLockEnabled', schema: z.boolean() };

interface AppLockState {
  isEnabled: boolean;
  /** `background` conceals the content, so that it does not flash on a return that locks. */
  status: 'loading' | 'locked' | 'unlocked' | 'background';
}

export const INITIAL_APP_LOCK_STATE: AppLockState = { isEnabled: false, status: 'loading' };

export interface AppLock {
  /** Loads the setting, and follows the app state until the returned function is called. */
  startLock: () => Unsubscribe;
  /** Unlocks on success. Resolves to `true` without a prompt while the lock is disabled. */
  confirmOwner: () => Promise<boolean>;
  /** Changes nothing unless the user authenticates. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Calls `requestConsent` at most once per account and phone. */
  offerLock: (requestConsent: () => Promise<boolean>) => Promise<void>;
}

export function createAppLock(
  { connection, platform }: AccountServices,
  prompt: { title: string; cancelLabel: string },
  onStateChange: (state: AppLockState) => void,
): AppLock {
  const { device, deviceAuthenticator } = platform;
  let state = INITIAL_APP_LOCK_STATE;
  // Uptime, because the wall clock can be set back.
  let graceEndUptimeMs = 0;
  let appState: AppState = 'active';

  function updateState(changes: Partial<AppLockState>): void {
    state = { ...state, ...changes };
    onStateChange(state);
  }

  /** Android 9 and 10 report the result of the passcode prompt while in the background. */
  function unlockApp(): void {
    const isInBackground = state.isEnabled && appState === 'background';
    graceEndUptimeMs = device.getUptimeMs() + GRACE_PERIOD_MS;
    updateState({ status: isInBackground ? 'background' : 'unlocked' });
  }

  function handleAppStateChange(nextAppState: AppState): void {
    // The Face ID prompt and Control Centre make the app inactive without leaving it.
    if (nextAppState === 'inactive' || nextAppState === appState) return;
    appState = nextAppState;
    if (state.status === 'loading' || state.status === 'locked') return;

    const hasGraceEnded = state.status === 'background' && device.getUptimeMs() >= graceEndUptimeMs;
    if (hasGraceEnded) updateState({ status: 'locked' });
    else unlockApp();
  }

  async function loadSetting(): Promise<void> {
    // A failed read must not open a vault whose lock is enabled.
    const isEnabled = (await readSetting(connection, APP_LOCK_SETTING).catch(() => true)) ?? false;
    updateState({ isEnabled, status: isEnabled ? 'locked' : 'unlocked' });
  }

  async function authenticateUser(): Promise<boolean> {
    // Removing the device passcode requires it, so its absence must not lock the owner out.
    const isAuthenticated =
      !(await deviceAuthenticator.isAvailable()) ||
      (await deviceAuthenticator.authenticateUser(prompt));
    if (isAuthenticated) unlockApp();
    return isAuthenticated;
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (!(await authenticateUser())) return;
    await writeSetting(connection, APP_LOCK_SETTING, isEnabled);
    updateState({ isEnabled });
    unlockApp();
  }

  return {
    startLock() {
      void loadSetting();
      return device.onAppStateChange(handleAppStateChange);
    },
    confirmOwner: async () => !state.isEnabled || (await authenticateUser()),
    setEnabled,
    async offerLock(requestConsent) {
      const wasOffered = (await readSetting(connection, APP_LOCK_SETTING)) !== null;
      if (wasOffered || !(await deviceAuthenticator.isAvailable())) return;
      await writeSetting(connection, APP_LOCK_SETTING, false);
      if (await requestConsent()) await setEnabled(true);
    },
  };
}
