import { act, screen } from '@testing-library/react-native';
import type { AppState } from '../../src/platform/device';
import { createOwner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { renderSignedInApp } from '../render-app';
import { openTab, pressControl } from '../user-actions';

export async function toggleAppLock(): Promise<void> {
  await openTab('Profile');
  await pressControl('switch', 'App lock');
}

/** Resolves on the unlocked Timeline tab, with no prompt recorded. */
export async function renderAppWithLock(): Promise<FakePlatform> {
  const phone = await renderSignedInApp(await createOwner());
  await toggleAppLock();
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  await openTab('Timeline');
  phone.deviceAuthenticator.promptTitles.length = 0;
  return phone;
}

/** Resolves when the app has handled the change, including the answer to a prompt. */
export async function setAppState(phone: FakePlatform, appState: AppState): Promise<void> {
  await act(() => {
    phone.device.setAppState(appState);
    return Promise.resolve();
  });
}

export async function suspendApp(phone: FakePlatform, durationMs: number): Promise<void> {
  await setAppState(phone, 'background');
  phone.device.advanceUptime(durationMs);
  await setAppState(phone, 'active');
}

/** Locks the app and fails its prompt. */
export async function lockApp(phone: FakePlatform): Promise<void> {
  phone.deviceAuthenticator.setResult('failure');
  await suspendApp(phone, 3_600_000);
  await screen.findByText('Your vault is locked');
}
