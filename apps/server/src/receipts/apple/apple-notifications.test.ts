import { randomUUID } from 'node:crypto';
import { Status } from '@apple/app-store-server-library';
import { expect, it } from 'vitest';
import { createCertificateAuthority } from '../../../test/billing/apple-certificate-authority';
import {
  signNotification,
  signTransaction,
  type ApplePurchase,
} from '../../../test/billing/mock-app-store';
import {
  createStoreTestServer,
  getProfile,
  getTier,
  sendAppleReceipt,
} from '../../../test/billing/store-test-server';
import { assertSuccess, createUser } from '../../../test/factories';

const { server, appStore } = await createStoreTestServer();
const otherAuthority = await createCertificateAuthority();
const YESTERDAY = Date.parse('2027-01-06T11:00:00Z');
const NEW_EXPIRY = '2027-03-07T11:00:00.000Z';

function postPayload(signedPayload: unknown) {
  return server.app.inject().post('/v1/billing/notifications/apple').body({ signedPayload });
}

async function sendNotification(notificationType: string, purchase: ApplePurchase) {
  const data = {
    signedTransactionInfo: await signTransaction(purchase),
    environment: purchase.environment,
  };
  return assertSuccess(await postPayload(await signNotification(notificationType, data)));
}

async function createPurchaser(fields: Partial<ApplePurchase> = {}) {
  const owner = await createUser(server);
  const purchase = appStore.createPurchase({ appAccountToken: owner.userId, ...fields });
  assertSuccess(await sendAppleReceipt(owner, purchase));
  return { owner, purchase };
}

it.each<[string, Partial<ApplePurchase>, object]>([
  ['DID_RENEW', { expiresDate: Date.parse(NEW_EXPIRY) }, { tierExpiresAt: NEW_EXPIRY }],
  [
    'DID_FAIL_TO_RENEW',
    { status: Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate: Date.parse(NEW_EXPIRY) },
    { tierExpiresAt: NEW_EXPIRY },
  ],
  ['DID_CHANGE_RENEWAL_PREF', { productId: 'pro_yearly' }, { tierSource: 'yearly' }],
  ['GRACE_PERIOD_EXPIRED', { status: Status.BILLING_RETRY }, { tier: 'free' }],
  ['EXPIRED', { status: Status.EXPIRED }, { tier: 'free' }],
  ['REFUND', { status: Status.REVOKED, revocationDate: YESTERDAY }, { tier: 'free' }],
])('applies %s to a subscription', async (notificationType, changes, expected) => {
  const { owner, purchase } = await createPurchaser();

  await sendNotification(notificationType, Object.assign(purchase, changes));

  expect(await getProfile(owner)).toMatchObject(expected);
});

it.each(['Production', 'Sandbox'])('ends a refunded lifetime plan in %s', async (environment) => {
  const { owner, purchase } = await createPurchaser({ productId: 'pro_lifetime', environment });
  purchase.revocationDate = YESTERDAY;

  await sendNotification('REFUND', purchase);

  expect(await getTier(owner)).toBe('free');
});

it('keeps the current period when an earlier one is refunded', async () => {
  const { owner, purchase } = await createPurchaser();
  const earlier = { transactionId: '7', expiresDate: YESTERDAY, revocationDate: YESTERDAY };

  await sendNotification('REFUND', { ...purchase, ...earlier });

  expect(await getTier(owner)).toBe('pro');
});

it('does not let a delayed renewal undo a refund', async () => {
  const { owner, purchase } = await createPurchaser();
  const beforeRefund = { ...purchase };
  Object.assign(purchase, { status: Status.REVOKED, revocationDate: YESTERDAY });
  await sendNotification('REFUND', purchase);

  await sendNotification('DID_RENEW', beforeRefund);

  expect(await getTier(owner)).toBe('free');
});

it('grants Pro to the purchaser when the app never sent the receipt', async () => {
  const owner = await createUser(server);

  await sendNotification('SUBSCRIBED', appStore.createPurchase({ appAccountToken: owner.userId }));

  expect(await getTier(owner)).toBe('pro');
});

it('accepts a notification for an account that does not exist', async () => {
  const purchase = appStore.createPurchase({ appAccountToken: randomUUID() });

  expect((await sendNotification('DID_RENEW', purchase)).statusCode).toBe(200);
});

it('accepts a notification without a transaction', async () => {
  const response = await postPayload(await signNotification('TEST', {}));

  expect(response.statusCode).toBe(200);
});

it.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }, { environment: 'Xcode' }])(
  'refuses a notification with %o',
  async (data) => {
    const response = await postPayload(await signNotification('TEST', data));

    expect(response.statusCode).toBe(422);
  },
);

it('refuses a forged notification', async () => {
  const response = await postPayload(await signNotification('TEST', {}, otherAuthority));

  expect(response.statusCode).toBe(422);
});

it('refuses a forged transaction inside a genuine notification', async () => {
  const signedTransactionInfo = await signTransaction(appStore.createPurchase({}), otherAuthority);

  const response = await postPayload(
    await signNotification('DID_RENEW', { signedTransactionInfo }),
  );

  expect(response.statusCode).toBe(422);
});

it('refuses a body without signedPayload', async () => {
  expect((await postPayload(undefined)).statusCode).toBe(400);
});
