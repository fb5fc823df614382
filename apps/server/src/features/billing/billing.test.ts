import { expect, it } from 'vitest';
import { getTier, sendReceipt } from '../../../test/billing/store-test-server';
import { createProUser, createUser, sendFakeReceipt, type Owner } from '../../../test/factories';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer({
  overrideDependencies: ({ receiptVerifiers }) => ({
    receiptVerifiers: { ...receiptVerifiers, google: null },
  }),
});

function sendFakeAppleReceipt(owner: Owner, receipt: string) {
  return sendReceipt(owner, { billingProvider: 'apple', receipt });
}

function postNotification(billingProvider: string) {
  return server.app.inject().post(`/v1/billing/notifications/${billingProvider}`).body({});
}

it('grants nothing and asks for a retry when the store is not configured', async () => {
  const owner = await createUser(server);

  const response = await sendReceipt(owner, {
    billingProvider: 'google',
    receipt: 'fake:yearly:1',
  });

  expect(response.json()).toEqual({
    code: 'store_unavailable',
    message: 'billingProvider google is not configured',
    details: { retryAfterSeconds: 30 },
  });
  expect(await getTier(owner)).toBe('free');
});

it.each([
  ['2027-02-07T10:59:59Z', 'pro'],
  ['2027-02-07T11:00:00Z', 'free'],
])('at %s gives a monthly plan the tier %s without a job', async (time, expectedTier) => {
  const owner = await createUser(server);
  await sendFakeReceipt(owner, 'monthly');

  server.clock.setNow(time);

  expect(await getTier(owner)).toBe(expectedTier);
});

it('falls back to a subscription when the lifetime plan is refunded', async () => {
  const owner = await createProUser(server);
  await sendFakeAppleReceipt(owner, 'fake:yearly:fallback');

  const response = await sendFakeAppleReceipt(owner, `fake:revoked:${owner.userId}`);

  expect(response.json()).toMatchObject({ tierSource: 'yearly' });
});

it("does not let a store's slow reply replace a newer state", async () => {
  const owner = await createUser(server);
  server.clock.setNow('2027-01-07T11:00:05Z');
  await sendFakeReceipt(owner, 'revoked');

  server.clock.setNow('2027-01-07T11:00:00Z');
  await sendFakeReceipt(owner, 'lifetime');

  expect(await getTier(owner)).toBe('free');
});

it('gives a purchase to one of the accounts that restore it concurrently', async () => {
  const owners = await Promise.all([1, 2, 3, 4].map(() => createUser(server)));

  const responses = await Promise.all(
    owners.map((owner) => sendFakeAppleReceipt(owner, 'fake:lifetime:concurrent')),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
});

it('limits an account to 60 receipts in 10 minutes', async () => {
  const owner = await createUser(server);

  const outcomes = await countOutcomes(61, () => sendFakeAppleReceipt(owner, 'invalid'));

  expect(outcomes).toEqual({ '422 invalid_receipt': 60, '429 rate_limited': 1 });
});

it('limits an IP address to 1,200 notifications in a minute', async () => {
  await postNotification('apple');
  await setRateLimitCount(server, 'notificationsPerIp', 1200);

  expect(getOutcome(await postNotification('apple'))).toBe('429 rate_limited');
});

it('asks for redelivery of a notification from a store that is not configured', async () => {
  expect(getOutcome(await postNotification('google'))).toBe('503 store_unavailable');
});
