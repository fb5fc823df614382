import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../fakes/fake-platform';
import { restartApp } from '../render-app';
import { openTab, pressButton } from '../user-actions';

export async function openPlans(): Promise<void> {
  await openTab('Profile');
  await pressButton('Upgrade');
}

/** Restarts the app `hourCount` hours after its first failed request. The API stays unreachable. */
export async function simulateOutage(phone: FakePlatform, hourCount: number): Promise<void> {
  phone.network.setApiReachable(false);
  phone.device.setAppState('active');
  await screen.findByText(/^You are offline/);
  phone.clock.advanceTime(hourCount * 3600_000);
  await restartApp(phone);
}
