import { describe, expect, it } from 'vitest';
import {
  createStoreTestServer,
  getProfile,
  sendAppleReceipt,
  sendGoogleReceipt,
} from '../../../test/billing/store-test-server';
import { createUser } from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';

const { server, appStore, googlePlay } = await createStoreTestServer();

describe('acknowledgePurchase', () => {
  it.each(['pro_monthly', 'pro_lifetime'])('acknowledges %s once', async (productId) => {
    const owner = await createUser(server);
    const purchase = googlePlay.createPurchase({ productId });
    await sendGoogleReceipt(owner, purchase);
    await sendGoogleReceipt(owner, purchase);

    await runDueJobs(server);

    expect(purchase.acknowledgementCount).toBe(1);
  });

  it('does not acknowledge a pending purchase', async () => {
    const purchase = googlePlay.createPurchase({ productId: 'pro_lifetime', state: 'PENDING' });
    await sendGoogleReceipt(await createUser(server), purchase);

    await runDueJobs(server);

    expect(purchase.acknowledgementCount).toBe(0);
  });

  it('does not acknowledge a purchase that was refused', async () => {
    const purchase = googlePlay.createPurchase({ accountId: (await createUser(server)).userId });
    await sendGoogleReceipt(await createUser(server), purchase);

    await runDueJobs(server);

    expect(purchase.acknowledgementCount).toBe(0);
  });

  it('fails while the store is unavailable, so that the queue retries it', async () => {
    const purchase = googlePlay.createPurchase({ productId: 'pro_lifetime' });
    await sendGoogleReceipt(await createUser(server), purchase);
    googlePlay.setFailureStatus(500);

    await expect(runDueJobs(server)).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('recheckPurchase', () => {
  const EXPIRY = '2027-02-07T11:00:00.000Z';
  const NEW_EXPIRY = '2027-03-07T11:00:00.000Z';

  async function runJobsAt(time: string): Promise<void> {
    server.clock.setNow(time);
    await runDueJobs(server);
  }

  it('finds an App Store renewal whose notification was lost', async () => {
    const owner = await createUser(server);
    const purchase = appStore.createPurchase({ expiresDate: Date.parse(EXPIRY) });
    await sendAppleReceipt(owner, purchase);
    purchase.expiresDate = Date.parse(NEW_EXPIRY);

    await runJobsAt(EXPIRY);

    expect(await getProfile(owner)).toMatchObject({ tierExpiresAt: NEW_EXPIRY });
  });

  it('finds a Google Play payment that succeeds days after the expiry', async () => {
    const owner = await createUser(server);
    const purchase = googlePlay.createPurchase({ expiryTime: EXPIRY });
    await sendGoogleReceipt(owner, purchase);
    purchase.state = 'ON_HOLD';
    await runJobsAt(EXPIRY);
    Object.assign(purchase, { state: 'ACTIVE', expiryTime: NEW_EXPIRY });

    await runJobsAt('2027-02-10T11:00:00Z');

    expect(await getProfile(owner)).toMatchObject({ tierExpiresAt: NEW_EXPIRY });
  });
});
