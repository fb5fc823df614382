import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { signPushToken } from '../../../test/billing/mock-google-identity';
import type { GooglePurchase } from '../../../test/billing/mock-google-play';
import {
  createStoreTestServer,
  getProfile,
  getTier,
  sendGoogleReceipt,
} from '../../../test/billing/store-test-server';
import { assertSuccess, createUser } from '../../../test/factories';

const { server, googlePlay } = await createStoreTestServer();
const NEW_EXPIRY = '2027-03-07T11:00:00.000Z';

async function postMessage(data: string, pushToken?: string) {
  const authorization = `Bearer ${pushToken ?? (await signPushToken(server.clock.getNow()))}`;
  return server.app.inject({
    method: 'POST',
    url: '/v1/billing/notifications/google',
    headers: { authorization },
    body: { message: { data, messageId: '1' }, subscription: 'projects/vault/subscriptions/play' },
  });
}

function sendNotification(event: object, pushToken?: string) {
  const notification = { version: '1.0', packageName: 'eu.careervault.app', ...event };
  return postMessage(Buffer.from(JSON.stringify(notification)).toString('base64'), pushToken);
}

function sendSubscriptionNotification(notificationType: number, { token }: GooglePurchase) {
  return sendNotification({ subscriptionNotification: { notificationType, purchaseToken: token } });
}

async function createPurchaser(fields: Partial<GooglePurchase> = {}) {
  const owner = await createUser(server);
  const purchase = googlePlay.createPurchase({ accountId: owner.userId, ...fields });
  assertSuccess(await sendGoogleReceipt(owner, purchase));
  return { owner, purchase };
}

it.each<[string, number, Partial<GooglePurchase>, object]>([
  ['a renewal', 2, { expiryTime: NEW_EXPIRY }, { tierExpiresAt: NEW_EXPIRY }],
  ['a cancellation', 3, { state: 'CANCELED' }, { tier: 'pro' }],
  ['an account hold', 5, { state: 'ON_HOLD' }, { tier: 'free' }],
  [
    'a grace period',
    6,
    { state: 'IN_GRACE_PERIOD', expiryTime: NEW_EXPIRY },
    { tierExpiresAt: NEW_EXPIRY },
  ],
  ['an expiry', 13, { state: 'EXPIRED' }, { tier: 'free' }],
])('applies %s', async (_description, notificationType, changes, expected) => {
  const { owner, purchase } = await createPurchaser();

  await sendSubscriptionNotification(notificationType, Object.assign(purchase, changes));

  expect(await getProfile(owner)).toMatchObject(expected);
});

it.each([
  { productId: 'pro_monthly', productType: 1, state: 'EXPIRED' },
  { productId: 'pro_lifetime', productType: 2, state: 'CANCELLED' },
])('ends $productId after a refund', async ({ productId, productType, state }) => {
  const { owner, purchase } = await createPurchaser({ productId });
  purchase.state = state;

  await sendNotification({
    voidedPurchaseNotification: { purchaseToken: purchase.token, productType, refundType: 1 },
  });

  expect(await getTier(owner)).toBe('free');
});

it('ends a refunded lifetime plan whose token the store no longer knows', async () => {
  const { owner, purchase } = await createPurchaser({ productId: 'pro_lifetime' });
  googlePlay.setFailureStatus(404);

  await sendNotification({
    voidedPurchaseNotification: { purchaseToken: purchase.token, productType: 2, refundType: 1 },
  });

  expect(await getTier(owner)).toBe('free');
});

it('grants a lifetime plan whose payment completes while the app is closed', async () => {
  const owner = await createUser(server);
  const { token } = googlePlay.createPurchase({
    productId: 'pro_lifetime',
    accountId: owner.userId,
  });

  await sendNotification({
    oneTimeProductNotification: { notificationType: 1, purchaseToken: token, sku: 'pro_lifetime' },
  });

  expect(await getTier(owner)).toBe('pro');
});

it('gives a subscription without an account id to the owner of its linked token', async () => {
  const { owner, purchase } = await createPurchaser();
  const yearly = googlePlay.createPurchase({
    productId: 'pro_yearly',
    linkedPurchaseToken: purchase.token,
  });

  await sendSubscriptionNotification(4, yearly);

  expect(await getProfile(owner)).toMatchObject({ tierSource: 'yearly' });
});

it('grants a resubscription in the Play Store app to the account of the expired one', async () => {
  const owner = await createUser(server);
  const purchase = googlePlay.createPurchase({ expiredAccountId: owner.userId });

  await sendSubscriptionNotification(4, purchase);

  expect(await getTier(owner)).toBe('pro');
});

it('asks for redelivery while the store is unavailable', async () => {
  googlePlay.setFailureStatus(500);

  const response = await sendSubscriptionNotification(2, googlePlay.createPurchase({}));

  expect(response.statusCode).toBe(503);
});

it.each([
  { testNotification: { version: '1.0' } },
  { addedInTheFutureNotification: {} },
  { packageName: 'com.example.other', subscriptionNotification: { purchaseToken: 'token' } },
])('accepts %o without a request to the store', async (event) => {
  googlePlay.setFailureStatus(500);

  expect((await sendNotification(event)).statusCode).toBe(200);
});

it.each([
  { email: 'other@example.com' },
  { email_verified: false },
  { aud: 'other' },
  { iss: 'https://issuer.example' },
  { exp: 1 },
])('refuses a push token with %o', async (claims) => {
  const pushToken = await signPushToken(server.clock.getNow(), claims);

  expect((await sendNotification({}, pushToken)).statusCode).toBe(401);
});

it('refuses a push token that is signed with another key', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pushToken = await signPushToken(server.clock.getNow(), {}, privateKey);

  expect((await sendNotification({}, pushToken)).statusCode).toBe(401);
});

it('refuses an empty push token', async () => {
  expect((await sendNotification({}, '')).statusCode).toBe(401);
});

it('refuses a message whose data is not JSON', async () => {
  expect((await postMessage('bm90IEpTT04=')).statusCode).toBe(400);
});
