import type { DocumentPatch } from '@vault/domain';
import { createBackup } from '../../test/sync/server-backup';
import { startServerProcess, type ServerProcess } from '../../../server/test/server-process';
import {
  callApi,
  createDocument,
  createLink,
  createOwner,
  createPosition,
  getSnapshot,
  uploadFile,
  type Owner,
  createApiSession,
} from '../../test/api-owner';
import { LOWER_BOX, TEXT_BOX } from '../../test/redaction/fixtures';
import { createUniquePdf } from '../../test/sync/file-contents';
import {
  startApp,
  startSyncedApp,
  syncNow,
  waitUntilSettled,
  type HeadlessApp,
} from '../../test/sync/headless-app';
import { hashServerFiles, listServerDocuments } from '../../test/sync/inspection';
import { updateDocument } from '../../test/sync/local-edits';
import { closeAccount } from '../account/account';
import { deleteStoredSession } from '../session/stored-session';

// A restore affects every account, so this file has a server of its own.
let server: ServerProcess;
let owner: Owner;

beforeAll(async () => {
  server = await startServerProcess();
  process.env.TEST_API_URL = server.url;
});
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await createOwner({ tier: 'pro' });
});

async function backUpServer(): Promise<() => Promise<void>> {
  const restoreBackup = await createBackup(server);
  return async () => {
    await restoreBackup();
    owner = await createApiSession(owner.email);
  };
}

/** Returns a phone that holds the current records and hears of no later change. */
async function createOfflineApp(): Promise<HeadlessApp> {
  const app = await startSyncedApp(owner);
  app.phone.device.setConnected(false);
  return app;
}

async function signInAgain({ account, phone }: HeadlessApp): Promise<HeadlessApp> {
  await closeAccount(account);
  await deleteStoredSession(phone.secretStore);
  phone.device.setConnected(true);
  return startApp(phone, owner);
}

function patchDocument(id: string, patch: DocumentPatch): Promise<unknown> {
  return callApi(owner, 'PATCH', `/v1/documents/${id}`, patch);
}

it('uploads the position, document and file that the backup lacks', async () => {
  const restoreServer = await backUpServer();
  const position = await createPosition(owner);
  const { id, fileSha256 } = await createDocument(owner, { positionId: position.id });
  const app = await createOfflineApp();
  await restoreServer();
  expect(await listServerDocuments(owner)).toEqual([]);

  await syncNow(await signInAgain(app));

  expect(await listServerDocuments(owner)).toMatchObject([{ id, positionId: position.id }]);
  expect(await hashServerFiles(owner)).toEqual([fileSha256]);
});

it('restores newer fields and a newer file beneath a queued edit', async () => {
  const { id } = await createDocument(owner);
  const restoreServer = await backUpServer();
  await patchDocument(id, { issuer: 'IHK' });
  const { fileSha256 } = await uploadFile(owner, id, createUniquePdf());
  const app = await createOfflineApp();
  await updateDocument(app, id, { title: 'Queued' });
  await restoreServer();

  await syncNow(await signInAgain(app));

  expect(await listServerDocuments(owner)).toMatchObject([
    { id, issuer: 'IHK', title: 'Queued', fileSha256 },
  ]);
});

it('keeps the fields that are newer in the backup', async () => {
  const { id } = await createDocument(owner, { title: 'Old' });
  const staleApp = await createOfflineApp();
  await patchDocument(id, { title: 'New' });
  const restoreServer = await backUpServer();
  await restoreServer();

  await syncNow(await signInAgain(staleApp));

  expect(await listServerDocuments(owner)).toMatchObject([{ title: 'New' }]);
});

it('adds no new or moved document to a live link', async () => {
  const { id: positionId } = await createPosition(owner);
  await createLink(owner, { positionIds: [positionId] });
  const moved = await createDocument(owner);
  const restoreServer = await backUpServer();
  await patchDocument(moved.id, { positionId, linkIds: [] });
  await createDocument(owner, { positionId, linkIds: [] });
  const app = await createOfflineApp();
  await restoreServer();

  await syncNow(await signInAgain(app));

  expect(await getSnapshot(owner)).toMatchObject({
    documents: [{ positionId }, { positionId }],
    links: [{ documentIds: [] }],
  });
});

it('fills in the profile without its contact details', async () => {
  const restoreServer = await backUpServer();
  await callApi(owner, 'PATCH', '/v1/profile', { displayName: 'Jane Doe', contactPhone: '0221 1' });
  const app = await createOfflineApp();
  await restoreServer();

  await syncNow(await signInAgain(app));

  expect((await getSnapshot(owner)).profile).toMatchObject({
    displayName: 'Jane Doe',
    contactPhone: null,
  });
});

describe.each(['first', 'last'])('with a stale phone that syncs %s', (order) => {
  async function syncBothApps(staleApp: HeadlessApp, currentApp: HeadlessApp): Promise<void> {
    const apps = order === 'first' ? [staleApp, currentApp] : [currentApp, staleApp];
    for (const app of apps) await syncNow(await signInAgain(app));
  }

  it.each<DocumentPatch>([{ isPrivate: true }, { category: 'payslip' }])(
    'keeps a document private after %j',
    async (patch) => {
      const restoreServer = await backUpServer();
      const { id } = await createDocument(owner);
      const staleApp = await createOfflineApp();
      await patchDocument(id, patch);
      const currentApp = await createOfflineApp();
      await restoreServer();

      await syncBothApps(staleApp, currentApp);

      expect(await listServerDocuments(owner)).toMatchObject([{ isPrivate: true }]);
    },
  );

  it('keeps every redaction', async () => {
    const { id } = await createDocument(owner);
    const restoreServer = await backUpServer();
    await patchDocument(id, { redactions: [TEXT_BOX] });
    const staleApp = await createOfflineApp();
    await patchDocument(id, { redactions: [TEXT_BOX, LOWER_BOX] });
    const currentApp = await createOfflineApp();
    await restoreServer();

    await syncBothApps(staleApp, currentApp);

    expect(await listServerDocuments(owner)).toMatchObject([{ redactions: [TEXT_BOX, LOWER_BOX] }]);
  });

  it('keeps the newest file', async () => {
    const restoreServer = await backUpServer();
    const { id } = await createDocument(owner);
    const staleApp = await createOfflineApp();
    const { fileSha256 } = await uploadFile(owner, id, createUniquePdf());
    const currentApp = await createOfflineApp();
    await restoreServer();

    await syncBothApps(staleApp, currentApp);

    expect(await hashServerFiles(owner)).toContain(fileSha256);
  });
});

it('keeps privacy and redactions when the request of a stale phone is overtaken', async () => {
  const restoreServer = await backUpServer();
  const { id } = await createDocument(owner, { redactions: [TEXT_BOX] });
  const staleApp = await createOfflineApp();
  await patchDocument(id, { category: 'payslip', redactions: [TEXT_BOX, LOWER_BOX] });
  const currentApp = await createOfflineApp();
  await restoreServer();
  const staleRequest = staleApp.phone.network.holdRequest({ path: `/v1/documents/${id}` });
  const restartedStaleApp = await signInAgain(staleApp);
  await staleRequest.arrival;

  await syncNow(await signInAgain(currentApp));
  staleRequest.release();
  await waitUntilSettled(restartedStaleApp);

  expect(await listServerDocuments(owner)).toMatchObject([
    { isPrivate: true, redactions: [TEXT_BOX, LOWER_BOX] },
  ]);
});
