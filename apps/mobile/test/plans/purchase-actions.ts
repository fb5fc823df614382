import { screen } from '@testing-library/react-native';
import type { Plan } from '@vault/domain';
import { callApi, type Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { restartApp } from '../render-app';
import { openTab, pressButton } from '../user-actions';

export async function openPlans(): Promise<void> {
  await openTab('Profile');
  await pressButton('Upgrade');
}

/** Sets the state of the owner's one purchase, which `createOwner` also uses for Pro. */
export async function setPurchaseState(owner: Owner, state: Plan | 'revoked'): Promise<void> {
  await callApi(owner, 'POST', '/v1/billing/receipts', {
    billingProvider: 'apple',
    receipt: `fake:${state}:${owner.userId}`,
  });
}

/** Restarts the app `hourCount` hours after its first failed request. The API stays unreachable. */
export async function simulateOutage(phone: FakePlatform, hourCount: number): Promise<void> {
  phone.network.setApiReachable(false);
  phone.device.setAppState('active');
  await screen.findByText(/^You are offline/);
  phone.clock.advanceTime(hourCount * 3600_000);
  await restartApp(phone);
}
