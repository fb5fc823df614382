import type { ReceiptInput, Tier } from '@vault/domain';
import type { LightMyRequestResponse } from 'fastify';
import { createConfiguredVerifiers } from '../../src/receipts/configured-verifiers';
import { getSnapshot, sendRequest, signIn, type Owner } from '../factories';
import { createTestServer, type TestServer } from '../test-server';
import {
  APP_STORE_ENVIRONMENT,
  signTransaction,
  startMockAppStore,
  type ApplePurchase,
} from './mock-app-store';
import { GOOGLE_PLAY_ENVIRONMENT } from './mock-google-identity';
import { startMockGooglePlay, type GooglePurchase } from './mock-google-play';

/** Like `createTestServer`, with the production verifiers and a loopback mock of each store. */
export async function createStoreTestServer() {
  const clock = { getNow: () => server.clock.getNow() };
  const appStore = await startMockAppStore(clock);
  const googlePlay = await startMockGooglePlay(clock);
  const urls = {
    appleProductionApi: `${appStore.url}/Production`,
    appleSandboxApi: `${appStore.url}/Sandbox`,
    googleApi: googlePlay.url,
    googleAccessToken: `${googlePlay.url}/token`,
    googlePublicKeys: `${googlePlay.url}/certs`,
  };
  const environment = { ...APP_STORE_ENVIRONMENT, ...GOOGLE_PLAY_ENVIRONMENT };
  const receiptVerifiers = createConfiguredVerifiers(environment, urls, clock);
  const server: TestServer = await createTestServer({
    overrideDependencies: () => ({ receiptVerifiers }),
  });
  return { server, appStore, googlePlay };
}

export function sendReceipt(owner: Owner, receipt: ReceiptInput): Promise<LightMyRequestResponse> {
  return sendRequest(owner, 'POST', '/v1/billing/receipts', receipt);
}

export async function sendAppleReceipt(owner: Owner, purchase: ApplePurchase) {
  return sendReceipt(owner, { billingProvider: 'apple', receipt: await signTransaction(purchase) });
}

export function sendGoogleReceipt(owner: Owner, { token, productId }: GooglePurchase) {
  return sendReceipt(owner, { billingProvider: 'google', receipt: token, productId });
}

/** Signs in again, because the clock may have passed the access token's expiry. */
export async function getProfile({ server, email }: Owner) {
  return (await getSnapshot(await signIn(server, email))).profile;
}

export async function getTier(owner: Owner): Promise<Tier> {
  return (await getProfile(owner)).tier;
}
