import { describe, expect, it } from 'vitest';
import {
  createStoreTestServer,
  getProfile,
  getTier,
  sendAppleReceipt,
  sendGoogleReceipt,
} from '../../../test/billing/store-test-server';
import { assertSuccess, createUser, sendRequest, type Owner } from '../../../test/factories';

const { server, appStore, googlePlay } = await createStoreTestServer();

function buyFromApple({ userId }: Owner) {
  const purchase = appStore.createPurchase({ appAccountToken: userId });
  return (owner: Owner) => sendAppleReceipt(owner, purchase);
}

function buyFromGoogle({ userId }: Owner) {
  const purchase = googlePlay.createPurchase({ accountId: userId });
  return (owner: Owner) => sendGoogleReceipt(owner, purchase);
}

describe.each([
  ['App Store', buyFromApple],
  ['Google Play', buyFromGoogle],
])('%s', (_storeName, buyPlan) => {
  async function buyPlanAndDeleteAccount() {
    const purchaser = await createUser(server);
    const sendReceiptAs = buyPlan(purchaser);
    assertSuccess(await sendReceiptAs(purchaser));
    assertSuccess(await sendRequest(purchaser, 'DELETE', '/v1/account'));
    return sendReceiptAs;
  }

  it('does not extend the plan for a repeated receipt', async () => {
    const owner = await createUser(server);
    const sendReceiptAs = buyPlan(owner);
    await sendReceiptAs(owner);
    server.clock.advanceBy({ minutes: 10 });

    const response = await sendReceiptAs(owner);

    expect(response.json()).toMatchObject({ tierExpiresAt: '2027-02-07T11:00:00.000Z' });
  });

  it("refuses another account's receipt, even before that account has sent it", async () => {
    const sendReceiptAs = buyPlan(await createUser(server));
    const other = await createUser(server);

    const response = await sendReceiptAs(other);

    expect(response.json()).toMatchObject({ code: 'purchase_in_use' });
    expect(await getTier(other)).toBe('free');
  });

  it("restores a deleted account's purchase to a new account", async () => {
    const sendReceiptAs = await buyPlanAndDeleteAccount();

    const response = await sendReceiptAs(await createUser(server));

    expect(response.json()).toMatchObject({ tier: 'pro' });
  });

  it("refuses a deleted account's purchase that another account has restored", async () => {
    const sendReceiptAs = await buyPlanAndDeleteAccount();
    await sendReceiptAs(await createUser(server));

    const response = await sendReceiptAs(await createUser(server));

    expect(response.json()).toMatchObject({ code: 'purchase_in_use' });
  });
});

it('moves an App Store subscription to the account that paid last', async () => {
  const [first, second] = [await createUser(server), await createUser(server)];
  const purchase = appStore.createPurchase({ appAccountToken: first.userId });
  await sendAppleReceipt(first, purchase);
  Object.assign(purchase, {
    productId: 'pro_yearly',
    appAccountToken: second.userId.toUpperCase(),
  });

  await sendAppleReceipt(second, purchase);

  expect([await getTier(first), await getTier(second)]).toEqual(['free', 'pro']);
});

it("does not let a store's slow reply move a subscription back", async () => {
  const [first, second] = [await createUser(server), await createUser(server)];
  const purchase = appStore.createPurchase({ appAccountToken: second.userId });
  server.clock.setNow('2027-01-07T11:00:05Z');
  await sendAppleReceipt(second, purchase);

  server.clock.setNow('2027-01-07T11:00:00Z');
  purchase.appAccountToken = first.userId;
  await sendAppleReceipt(first, purchase);

  expect([await getTier(first), await getTier(second)]).toEqual(['free', 'pro']);
});

it('moves a Google Play subscription to the account that replaced it', async () => {
  const [first, second] = [await createUser(server), await createUser(server)];
  const previous = googlePlay.createPurchase({ accountId: first.userId });
  await sendGoogleReceipt(first, previous);
  const next = googlePlay.createPurchase({
    accountId: second.userId,
    linkedPurchaseToken: previous.token,
  });

  await sendGoogleReceipt(second, next);

  expect([await getTier(first), await getTier(second)]).toEqual(['free', 'pro']);
});

it('grants nothing for a replaced token that the store still reports as active', async () => {
  const previous = googlePlay.createPurchase({});
  const next = googlePlay.createPurchase({ linkedPurchaseToken: previous.token });
  await sendGoogleReceipt(await createUser(server), next);

  const response = await sendGoogleReceipt(await createUser(server), previous);

  expect(response.json()).toMatchObject({ tier: 'free' });
});

it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
  'keeps the linked subscription of a plan change in state %s',
  async (state) => {
    const owner = await createUser(server);
    const monthly = googlePlay.createPurchase({});
    await sendGoogleReceipt(owner, monthly);
    const yearly = googlePlay.createPurchase({
      productId: 'pro_yearly',
      state,
      linkedPurchaseToken: monthly.token,
    });

    const response = await sendGoogleReceipt(owner, yearly);

    expect(response.json()).toMatchObject({ tierSource: 'monthly' });
  },
);

const LIFETIME = { productId: 'pro_lifetime' };
const EXPIRED_MONTHLY = { state: 'EXPIRED', expiryTime: '2026-12-07T11:00:00Z' };

it.each([
  [LIFETIME, EXPIRED_MONTHLY],
  [EXPIRED_MONTHLY, LIFETIME],
  [LIFETIME, { productId: 'pro_yearly' }],
])('gives lifetime for a restore of %o and %o', async (first, second) => {
  const owner = await createUser(server);

  await sendGoogleReceipt(owner, googlePlay.createPurchase(first));
  await sendGoogleReceipt(owner, googlePlay.createPurchase(second));

  expect(await getProfile(owner)).toMatchObject({ tierSource: 'lifetime' });
});
