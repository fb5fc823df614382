import { expect, it } from 'vitest';
import type { GooglePurchase } from '../../../test/billing/mock-google-play';
import {
  createStoreTestServer,
  getTier,
  sendGoogleReceipt,
  sendReceipt,
} from '../../../test/billing/store-test-server';
import { createUser } from '../../../test/factories';

const { server, googlePlay } = await createStoreTestServer();

it.each([
  ['pro_monthly', 'monthly', '2027-02-07T11:00:00.000Z'],
  ['pro_yearly', 'yearly', '2027-02-07T11:00:00.000Z'],
  ['pro_lifetime', 'lifetime', null],
])('grants Pro for %s', async (productId, tierSource, tierExpiresAt) => {
  const owner = await createUser(server);
  const purchase = googlePlay.createPurchase({ productId, accountId: owner.userId });

  const response = await sendGoogleReceipt(owner, purchase);

  expect(response.json()).toEqual({ tier: 'pro', tierSource, tierExpiresAt });
});

it.each<[Partial<GooglePurchase>, string]>([
  [{ state: 'IN_GRACE_PERIOD' }, 'pro'],
  [{ state: 'CANCELED' }, 'pro'],
  [{ accountId: 'not a user id' }, 'pro'],
  [{ state: 'CANCELED', expiryTime: '2027-01-07T11:00:00Z' }, 'free'],
  [{ state: 'PENDING', expiryTime: undefined }, 'free'],
  [{ state: 'ACTIVE', expiryTime: undefined }, 'free'],
  [{ state: 'ON_HOLD' }, 'free'],
  [{ state: 'PAUSED' }, 'free'],
  [{ state: 'EXPIRED' }, 'free'],
  [{ state: 'ADDED_IN_THE_FUTURE' }, 'free'],
  [{ productId: 'pro_lifetime', state: 'PENDING' }, 'free'],
  [{ productId: 'pro_lifetime', state: 'CANCELLED' }, 'free'],
  [{ productId: 'pro_lifetime', refundableQuantity: 0 }, 'free'],
])('gives a purchase with %o the tier %s', async (fields, tier) => {
  const purchase = googlePlay.createPurchase(fields);

  const response = await sendGoogleReceipt(await createUser(server), purchase);

  expect(response.json()).toMatchObject({ tier });
});

it.each([
  { productId: 'pro_monthly', sentProductId: 'pro_yearly', tierSource: 'monthly' },
  { productId: 'pro_monthly', sentProductId: undefined, tierSource: 'monthly' },
  { productId: 'pro_lifetime', sentProductId: undefined, tierSource: 'lifetime' },
])(
  'grants $tierSource for $productId sent as $sentProductId',
  async ({ productId, sentProductId, tierSource }) => {
    const { token } = googlePlay.createPurchase({ productId });

    const response = await sendReceipt(await createUser(server), {
      billingProvider: 'google',
      receipt: token,
      productId: sentProductId,
    });

    expect(response.json()).toMatchObject({ tierSource });
  },
);

it.each([{ packageName: 'com.example.other' }, { productId: 'tip_jar' }])(
  'refuses a purchase with %o',
  async (fields) => {
    const purchase = googlePlay.createPurchase(fields);

    const response = await sendGoogleReceipt(await createUser(server), purchase);

    expect(response.json()).toMatchObject({ code: 'invalid_receipt' });
  },
);

it.each([
  ['an unknown token', 'unknown'],
  ['a dot segment', '..'],
  ['a relative path', '../../../../../../../certs'],
  ['a lone surrogate', '\ud800'],
  ['30,000 characters', 'a'.repeat(30_000)],
])('refuses %s', async (_description, receipt) => {
  const owner = await createUser(server);

  const response = await sendReceipt(owner, { billingProvider: 'google', receipt });

  expect(response.json()).toMatchObject({ code: 'invalid_receipt' });
});

it.each(['?', '#', '/'])('refuses a real token with %s appended', async (suffix) => {
  const purchase = googlePlay.createPurchase({});

  const response = await sendGoogleReceipt(await createUser(server), {
    ...purchase,
    token: purchase.token + suffix,
  });

  expect(response.json()).toMatchObject({ code: 'invalid_receipt' });
});

it.each([200, 401, 403, 429, 500])(
  'grants nothing and asks for a retry when the store sends an error body with status %i',
  async (status) => {
    const owner = await createUser(server);
    googlePlay.setFailureStatus(status);

    const response = await sendGoogleReceipt(owner, googlePlay.createPurchase({}));

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '30' } });
    expect(await getTier(owner)).toBe('free');
  },
);

it('logs a store failure without the purchase token', async () => {
  const purchase = googlePlay.createPurchase({});
  googlePlay.setFailureStatus(502);

  await sendGoogleReceipt(await createUser(server), purchase);

  const log = server.logLines.join('');
  expect(log).toContain('replied with status 502');
  expect(log).not.toContain(purchase.token);
});
