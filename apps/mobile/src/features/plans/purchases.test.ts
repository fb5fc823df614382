import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createOwner, getSnapshot } from '../../../test/api-owner';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { openPlans } from '../../../test/plans/purchase-actions';
import {
  createSignedInPhone,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../../../test/render-app';
import { renderProfileTab } from '../../../test/settings/account-actions';
import { openTab, pressButton } from '../../../test/user-actions';
import type { StoreTransaction } from '../../platform/purchases';

const RECEIPT_REQUEST = { path: '/v1/billing/receipts' };

async function renderPlans(): Promise<FakePlatform> {
  const phone = await renderSignedInApp(await createOwner());
  await openPlans();
  await screen.findByText('Choose a plan');
  return phone;
}

it.each([
  ['Monthly', 'Get Pro for €2.99 a month'],
  ['Yearly', 'Get Pro for €19.99 a year'],
  ['Lifetime', 'Get Pro for €49.99 once'],
])('buys the %s plan at the price of the store', async (planName, buttonName) => {
  await renderPlans();

  await fireEventAsync.press(screen.getByText(planName));
  await pressButton(buttonName);

  expect(await screen.findByText(`Pro · ${planName}`)).toBeOnTheScreen();
});

it.each([
  ['cancelled', /^Purchase cancelled/],
  ['pending', /^Your purchase is waiting for approval/],
  ['scheduled', /^Your new plan starts/],
] as const)('explains a %s purchase', async (outcome, expectedMessage) => {
  const phone = await renderPlans();
  phone.purchases.setNextOutcome(outcome);

  await pressButton(/^Get Pro/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe.each(['pending', 'scheduled'] as const)('after a %s purchase', (outcome) => {
  beforeEach(async () => {
    const phone = await renderPlans();
    phone.purchases.setNextOutcome(outcome);
    await pressButton(/^Get Pro/);
    await screen.findByRole('button', { name: 'Done' });
  });

  it('offers no second purchase', () => {
    expect(screen.queryByRole('button', { name: /^Get Pro/ })).toBeNull();
  });

  it('closes Plans on "Done"', async () => {
    await pressButton('Done');

    expect(screen.queryByText('Choose a plan')).toBeNull();
  });
});

it('starts no second purchase after a restart while the first is pending', async () => {
  const phone = await renderPlans();
  phone.purchases.setNextOutcome('pending');
  await pressButton(/^Get Pro/);
  await screen.findByText(/^Your purchase is waiting/);
  await restartApp(phone);
  await openPlans();

  await pressButton(/^Get Pro/);

  expect(await screen.findByText(/^Your purchase is waiting/)).toBeOnTheScreen();
});

it('explains a failed purchase', async () => {
  const phone = await renderPlans();
  phone.purchases.setStoreAvailable(false);

  await pressButton(/^Get Pro/);

  expect(await screen.findByText(/^The store could not complete/)).toBeOnTheScreen();
});

function enterForeground({ device }: FakePlatform): void {
  device.setAppState('active');
}

function reconnectDevice({ device }: FakePlatform): void {
  device.setConnected(false);
  device.setConnected(true);
}

it.each<[string, (phone: FakePlatform) => unknown]>([
  ['at start', restartApp],
  ['on foreground', enterForeground],
  ['on reconnect', reconnectDevice],
])('redeems an approved pending purchase %s', async (_event, emitEvent) => {
  const phone = await renderPlans();
  phone.purchases.setNextOutcome('pending');
  await pressButton(/^Get Pro/);
  await screen.findByText(/^Your purchase is waiting/);

  phone.purchases.approvePendingPurchases();
  await emitEvent(phone);

  await waitFor(() => expect(phone.purchases.finishedReceipts).toHaveLength(1));
});

it('finishes a transaction once when the app enters the foreground during the purchase', async () => {
  const phone = await renderPlans();
  const heldRequest = phone.network.holdRequest(RECEIPT_REQUEST);
  await pressButton(/^Get Pro/);
  await heldRequest.arrival;

  phone.device.setAppState('active');
  heldRequest.release();
  await screen.findByRole('button', { name: 'Change plan' });

  expect(phone.purchases.finishedReceipts).toHaveLength(1);
});

it('does not finish a transaction that the API refuses', async () => {
  const phone = await renderPlans();
  phone.network.respondWithStatus(RECEIPT_REQUEST, 409, { code: 'purchase_in_use', message: '' });

  await pressButton(/^Get Pro/);
  await screen.findByText(/^This purchase belongs to another account/);

  expect(phone.purchases.finishedReceipts).toEqual([]);
});

it('does not finish a transaction when a captive portal answers 200', async () => {
  const phone = await renderPlans();
  phone.network.respondWithStatus({ ...RECEIPT_REQUEST, count: Infinity }, 200);

  await pressButton(/^Get Pro/);
  await screen.findByText(/^Your payment went through/);

  expect(phone.purchases.finishedReceipts).toEqual([]);
});

it('finishes a purchase made while the API was down once, after a restart', async () => {
  const phone = await renderPlans();
  phone.network.setApiReachable(false);
  await pressButton(/^Get Pro/);
  await screen.findByText(/^Your payment went through/);
  await screen.unmountAsync();

  phone.network.setApiReachable(true);
  await renderApp(phone);
  await openTab('Profile');

  expect(await screen.findByText('Pro · Yearly')).toBeOnTheScreen();
  expect(phone.purchases.finishedReceipts).toHaveLength(1);
});

it('does not charge again while an earlier payment is unconfirmed', async () => {
  const phone = await renderPlans();
  phone.network.setApiReachable(false);
  await pressButton(/^Get Pro/);
  await screen.findByText(/^Your payment went through/);
  await restartApp(phone);
  await openPlans();

  await pressButton(/^Get Pro/);
  await screen.findByText(/^Your payment went through/);

  expect((await phone.purchases.getEntitlement()).unfinishedTransactions).toHaveLength(1);
});

it('retries without a tap when the API cannot reach the store', async () => {
  const phone = await renderPlans();
  phone.network.respondWithStatus({ ...RECEIPT_REQUEST, count: 2 }, 503, {
    code: 'store_unavailable',
    message: '',
  });

  await pressButton(/^Get Pro/);

  await waitFor(() => expect(phone.purchases.finishedReceipts).toHaveLength(1));
});

// The API's fake verifier represents every ended purchase as "revoked".
it.each([
  ['lifetime', 'revoked'],
  ['revoked', 'lifetime'],
  ['lifetime', 'monthly'],
])('gives lifetime after restoring a %s and then a %s purchase', async (...states) => {
  const owner = await createOwner();
  const transactions = states.map((state): StoreTransaction => ({
    receipt: { billingProvider: 'apple', receipt: `fake:${state}:${state}-${owner.userId}` },
    finishTransaction: () => Promise.resolve(),
  }));
  const phone = await createSignedInPhone(owner);
  await renderApp({
    ...phone,
    purchases: { ...phone.purchases, restore: () => Promise.resolve(transactions) },
  });

  await openTab('Profile');
  await pressButton('Restore purchases');
  await screen.findByText('Your purchase is restored.');

  expect(screen.getByText('Pro · Lifetime')).toBeOnTheScreen();
});

it('changes nothing on an empty restore', async () => {
  const owner = await createOwner({ tier: 'pro' });
  await renderProfileTab(owner);

  await pressButton('Restore purchases');
  await screen.findByText('This store account has no active purchase to restore.');

  expect((await getSnapshot(owner)).profile.tierSource).toBe('lifetime');
});

it('removes the result of an empty restore after a purchase', async () => {
  await renderProfileTab(await createOwner());
  await pressButton('Restore purchases');
  await screen.findByText(/no active purchase/);

  await openPlans();
  await pressButton(/^Get Pro/);
  await screen.findByRole('button', { name: 'Change plan' });

  expect(screen.queryByText(/no active purchase/)).toBeNull();
});
