import { getTestApiUrl } from '../../../server/test/test-api';
import { closeAccount, openAccount, type Account } from '../../src/account/account';
import type { Platform } from '../../src/platform/platform';
import { readStoredSession, writeStoredSession } from '../../src/session/stored-session';
import { findDocumentsWithoutFile } from '../../src/sync/download-files';
import { findReadyEntries, findReadyUploads } from '../../src/sync/queue-order';
import { createApiSession, type Owner } from '../api-owner';
import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';
import { waitUntil } from './wait-until';

/** The app's store and sync engine, without its screens. */
export interface HeadlessApp {
  phone: FakePlatform;
  account: Account;
}

const accounts: Account[] = [];
const phones: FakePlatform[] = [];

afterEach(async () => {
  for (const account of accounts.splice(0)) await closeAccount(account);
  for (const phone of phones.splice(0)) await phone.dispose();
});

export async function createHeadlessPhone(): Promise<FakePlatform> {
  const phone = await createFakePlatform({ apiUrl: getTestApiUrl() });
  phones.push(phone);
  return phone;
}

/** Signs in first when `platform` has no stored session. */
export async function openOwnerAccount(
  platform: Platform,
  owner: Owner,
  onSessionRefused: () => void,
): Promise<Account> {
  const storedSession = (await readStoredSession(platform.secretStore)) ?? {
    ...(await createApiSession(owner.email)),
    requestId: null,
  };
  await writeStoredSession(platform.secretStore, storedSession);
  return openAccount(platform, storedSession, onSessionRefused);
}

export async function startApp(phone: FakePlatform, owner: Owner): Promise<HeadlessApp> {
  const app = { phone, account: await openOwnerAccount(phone, owner, () => undefined) };
  accounts.push(app.account);
  return app;
}

/** Starts the app on a new phone, waits for its first sync and clears the request log. */
export async function startSyncedApp(owner: Owner): Promise<HeadlessApp> {
  const app = await startApp(await createHeadlessPhone(), owner);
  await syncNow(app);
  app.phone.network.requests.length = 0;
  return app;
}

/** Whether nothing is left to send or fetch, other than refused items and those they block. */
export function isSettled({ store }: Account): boolean {
  const state = store.getState();
  const { server, outbox, uploads } = state.data;
  return (
    server !== null &&
    ![...outbox, ...uploads].some(({ isAcknowledged }) => isAcknowledged) &&
    findReadyEntries(outbox).length === 0 &&
    findReadyUploads(state.data).length === 0 &&
    findDocumentsWithoutFile(state).length === 0
  );
}

/** Only observes, so it also shows that the engine needs no help from the user. */
export function waitUntilSettled({ account }: HeadlessApp): Promise<void> {
  return waitUntil(() => isSettled(account));
}

export async function syncNow(app: HeadlessApp): Promise<void> {
  await app.account.sync.syncRecords();
  await waitUntilSettled(app);
  // Joins any run that is still queued, so that no request is in progress afterwards.
  await app.account.sync.syncRecords();
}

export async function reconnectApp(app: HeadlessApp): Promise<void> {
  app.phone.device.setConnected(true);
  await waitUntilSettled(app);
}

/** Returns the statuses that the app received for the requests whose path contains `pathPart`. */
export function listStatuses(
  { phone }: Pick<HeadlessApp, 'phone'>,
  pathPart: string,
): (number | null)[] {
  return phone.network.requests
    .filter(({ path }) => path.includes(pathPart))
    .map(({ status }) => status);
}
