import { Status } from '@apple/app-store-server-library';
import { UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { createCertificateAuthority } from '../../../test/billing/apple-certificate-authority';
import { signTransaction, type ApplePurchase } from '../../../test/billing/mock-app-store';
import {
  createStoreTestServer,
  getTier,
  sendAppleReceipt,
  sendReceipt,
} from '../../../test/billing/store-test-server';
import { createUser } from '../../../test/factories';

const { server, appStore } = await createStoreTestServer();
const YESTERDAY = Date.parse('2027-01-06T11:00:00Z');

it.each([
  ['pro_monthly', 'monthly', '2027-02-07T11:00:00.000Z'],
  ['pro_yearly', 'yearly', '2027-02-07T11:00:00.000Z'],
  ['pro_lifetime', 'lifetime', null],
])('grants Pro for %s', async (productId, tierSource, tierExpiresAt) => {
  const owner = await createUser(server);
  const purchase = appStore.createPurchase({ productId, appAccountToken: owner.userId });

  const response = await sendAppleReceipt(owner, purchase);

  expect(response.json()).toEqual({ tier: 'pro', tierSource, tierExpiresAt });
});

it('tells a Sandbox purchase from a Production one with the same id', async () => {
  const production = appStore.createPurchase({});
  await sendAppleReceipt(await createUser(server), production);
  const sandbox = appStore.createPurchase({ ...production, environment: 'Sandbox' });

  const response = await sendAppleReceipt(await createUser(server), sandbox);

  expect(response.json()).toMatchObject({ tier: 'pro' });
});

it('grants Pro until the end of the grace period', async () => {
  const purchase = appStore.createPurchase({
    status: Status.BILLING_GRACE_PERIOD,
    expiresDate: YESTERDAY,
    gracePeriodExpiresDate: Date.parse('2027-01-22T11:00:00Z'),
  });

  const response = await sendAppleReceipt(await createUser(server), purchase);

  expect(response.json()).toMatchObject({ tierExpiresAt: '2027-01-22T11:00:00.000Z' });
});

it.each<[string, Partial<ApplePurchase>]>([
  ['an expired subscription', { status: Status.EXPIRED, expiresDate: YESTERDAY }],
  ['an active status past its expiresDate', { expiresDate: YESTERDAY }],
  ['a subscription without expiresDate', { expiresDate: undefined }],
  ['a failed payment', { status: Status.BILLING_RETRY }],
  ['a refunded subscription', { status: Status.REVOKED, revocationDate: YESTERDAY }],
  ['a refunded lifetime purchase', { productId: 'pro_lifetime', revocationDate: YESTERDAY }],
])('grants nothing for %s', async (_description, fields) => {
  const response = await sendAppleReceipt(
    await createUser(server),
    appStore.createPurchase(fields),
  );

  expect(response.json()).toEqual({ tier: 'free', tierSource: 'none', tierExpiresAt: null });
});

it('grants nothing for a receipt from before a refund', async () => {
  const purchase = appStore.createPurchase({ productId: 'pro_lifetime' });
  const receipt = await signTransaction(purchase);
  purchase.revocationDate = YESTERDAY;

  const response = await sendReceipt(await createUser(server), {
    billingProvider: 'apple',
    receipt,
  });

  expect(response.json()).toMatchObject({ tier: 'free' });
});

it.each<Partial<ApplePurchase>>([
  { bundleId: 'com.example.other' },
  { productId: 'tip_jar' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('refuses a signed transaction with %o', async (fields) => {
  const response = await sendAppleReceipt(
    await createUser(server),
    appStore.createPurchase(fields),
  );

  expect(response.json()).toMatchObject({ code: 'invalid_receipt' });
});

async function signWithOtherRoot(purchase: ApplePurchase): Promise<string> {
  return signTransaction(purchase, await createCertificateAuthority());
}

async function replacePayload(purchase: ApplePurchase): Promise<string> {
  const [header, , signature] = (await signTransaction(appStore.createPurchase({}))).split('.');
  return [header, Buffer.from(JSON.stringify(purchase)).toString('base64url'), signature].join('.');
}

it.each<[string, (purchase: ApplePurchase) => Promise<string> | string]>([
  ['another root certificate', signWithOtherRoot],
  ['a replaced payload', replacePayload],
  ['alg none', (purchase) => new UnsecuredJWT({ ...purchase }).encode()],
  ['the format of the development fake', () => 'fake:lifetime:1'],
])('refuses a receipt with %s', async (_description, forgeReceipt) => {
  const receipt = await forgeReceipt(appStore.createPurchase({ productId: 'pro_lifetime' }));

  const response = await sendReceipt(await createUser(server), {
    billingProvider: 'apple',
    receipt,
  });

  expect(response.json()).toMatchObject({ code: 'invalid_receipt' });
});

it('grants nothing while the store cannot confirm a signed transaction', async () => {
  const owner = await createUser(server);
  const unlistedPurchase = { ...appStore.createPurchase({}), originalTransactionId: '1' };

  const response = await sendAppleReceipt(owner, unlistedPurchase);

  expect(response.json()).toMatchObject({ code: 'store_unavailable' });
  expect(await getTier(owner)).toBe('free');
});
