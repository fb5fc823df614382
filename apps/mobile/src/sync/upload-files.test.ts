import { createDocument, createOwner, grantPro } from '../../test/api-owner';
import { computeSha256, createInvalidPdf, createUniquePdf } from '../../test/sync/file-contents';
import {
  listStatuses,
  reconnectApp,
  startApp,
  startSyncedApp,
  syncNow,
  waitUntilSettled,
} from '../../test/sync/headless-app';
import {
  getSyncStatus,
  hashLocalFiles,
  hashServerFiles,
  listServerDocuments,
} from '../../test/sync/inspection';
import { saveDocument } from '../../test/sync/local-edits';
import { waitUntil } from '../../test/sync/wait-until';
import { closeAccount } from '../account/account';
import { selectDiscardableEntry } from '../store/sync-selectors';

const UPLOAD = { method: 'PUT', path: '/v1/uploads/' };

it('syncs the third free document with one file when the reply to its upload is lost', async () => {
  const owner = await createOwner();
  await createDocument(owner);
  await createDocument(owner);
  const app = await startSyncedApp(owner);
  app.phone.network.loseResponse(UPLOAD);

  const id = await saveDocument(app);
  await waitUntilSettled(app);

  expect(getSyncStatus(app, id)).toEqual({ syncState: 'synced' });
  expect((await listServerDocuments(owner)).map(({ fileVersion }) => fileVersion)).toEqual([
    1, 1, 1,
  ]);
});

it('reports a document as uploading during its transfer', async () => {
  const app = await startSyncedApp(await createOwner());
  const upload = app.phone.network.holdRequest(UPLOAD);

  const id = await saveDocument(app);
  await upload.arrival;

  expect(getSyncStatus(app, id)).toEqual({ syncState: 'uploading', progress: 0 });
});

it('keeps the file when a snapshot from before its upload arrives after it', async () => {
  const app = await startSyncedApp(await createOwner());
  const upload = app.phone.network.holdRequest(UPLOAD);
  const pdf = createUniquePdf();
  const id = await saveDocument(app, { pdf });
  await upload.arrival;
  const staleSnapshot = app.phone.network.holdResponse({ path: '/v1/snapshot' });
  const sync = app.account.sync.syncRecords();
  await staleSnapshot.arrival;
  upload.release();
  await waitUntil(() => getSyncStatus(app, id).syncState === 'synced');

  staleSnapshot.release();
  await sync;

  expect(await hashLocalFiles(app)).toEqual([computeSha256(pdf)]);
});

it('resumes an upload after a restart', async () => {
  const owner = await createOwner();
  const app = await startSyncedApp(owner);
  const upload = app.phone.network.holdRequest(UPLOAD);
  const pdf = createUniquePdf();
  await saveDocument(app, { pdf });
  await upload.arrival;

  await closeAccount(app.account);
  await waitUntilSettled(await startApp(app.phone, owner));

  expect(await hashServerFiles(owner)).toEqual([computeSha256(pdf)]);
});

it('resumes an upload after going offline and online', async () => {
  const app = await startSyncedApp(await createOwner());
  const upload = app.phone.network.holdRequest(UPLOAD);
  const id = await saveDocument(app);
  await upload.arrival;
  app.phone.device.setConnected(false);
  await waitUntil(() => app.account.store.getState().activity.recordFailure !== null);

  await reconnectApp(app);

  expect(getSyncStatus(app, id)).toEqual({ syncState: 'synced' });
});

it('syncs an aborted upload and a later one past a file that is refused once', async () => {
  const app = await startSyncedApp(await createOwner());
  app.phone.device.setConnected(false);
  const ids = [
    await saveDocument(app),
    await saveDocument(app, { pdf: createInvalidPdf() }),
    await saveDocument(app),
  ];
  app.phone.network.abortUpload(UPLOAD);

  await reconnectApp(app);

  expect(ids.map((id) => getSyncStatus(app, id))).toEqual([
    { syncState: 'synced' },
    { syncState: 'failed', failure: { code: 'invalid_pdf' } },
    { syncState: 'synced' },
  ]);
  expect(listStatuses(app, UPLOAD.path)).toEqual([null, 422, 200, 200]);
});

it('leaves no partial file on the server and no plaintext on the phone after an abort', async () => {
  const owner = await createOwner();
  const app = await startSyncedApp(owner);
  app.phone.network.abortUpload({ ...UPLOAD, count: Infinity });

  const id = await saveDocument(app);
  await waitUntil(() => getSyncStatus(app, id).syncState === 'failed');

  expect(app.phone.disk.listFiles()).toEqual([]);
  expect(await listServerDocuments(owner)).toMatchObject([{ fileVersion: 0, fileSha256: null }]);
});

it.each([
  { status: 403, code: 'invalid_upload_ticket', ticketStatuses: [201, 201] },
  { status: 401, code: 'unauthorized', ticketStatuses: [201] },
])(
  'repeats an upload at once after $code, without showing a failure',
  async ({ status, code, ticketStatuses }) => {
    const app = await startSyncedApp(await createOwner());
    app.phone.network.respondWithStatus(UPLOAD, status, { code, message: '' });
    const id = await saveDocument(app);
    const syncStates = new Set<string>();
    app.account.store.subscribe(() => syncStates.add(getSyncStatus(app, id).syncState));

    await waitUntilSettled(app);

    expect([...syncStates]).toEqual(['local', 'uploading', 'synced']);
    expect(listStatuses(app, '/upload-tickets')).toEqual(ticketStatuses);
  },
);

it('renews the token and the ticket when an early 401 arrives as a network error', async () => {
  const app = await startSyncedApp(await createOwner());
  const { network } = app.phone;
  network.interceptRequest(UPLOAD, () => {
    network.respondWithStatus({ path: /upload-tickets/ }, 401, {
      code: 'unauthorized',
      message: '',
    });
    return Promise.resolve(null);
  });

  await saveDocument(app);
  await waitUntilSettled(app);

  expect(listStatuses(app, '/upload-tickets')).toEqual([201, 401, 201]);
  expect(listStatuses(app, UPLOAD.path)).toEqual([null, 200]);
});

it('attempts one of 100 queued uploads while the API is unreachable', async () => {
  const app = await startSyncedApp(await createOwner({ tier: 'pro' }));
  const { device, network } = app.phone;
  device.setConnected(false);
  for (let index = 0; index < 100; index += 1) await saveDocument(app);
  const firstTicket = network.holdRequest({ path: /upload-tickets/ });
  device.setConnected(true);
  await firstTicket.arrival;
  network.requests.length = 0;

  network.setApiReachable(false);
  await waitUntil(() => listStatuses(app, '/v1/snapshot').length >= 3);

  // One more run can have been queued before the first attempt failed.
  expect(listStatuses(app, '/upload-tickets').length).toBeLessThanOrEqual(1);
});

describe('a document that only the server refuses for the free limit', () => {
  async function saveFourthDocument() {
    const owner = await createOwner();
    const app = await startSyncedApp(owner);
    app.phone.device.setConnected(false);
    for (let index = 0; index < 3; index += 1) await createDocument(owner);
    const pdf = createUniquePdf();
    const id = await saveDocument(app, { pdf });
    await reconnectApp(app);
    return { owner, app, id, sha256: computeSha256(pdf) };
  }

  it('stays on the phone as failed', async () => {
    const { app, id, sha256 } = await saveFourthDocument();

    expect(getSyncStatus(app, id)).toEqual({
      syncState: 'failed',
      failure: { code: 'document_limit_reached' },
    });
    expect(await hashLocalFiles(app)).toContain(sha256);
  });

  it('is not offered for discarding, which would cost its file', async () => {
    const { app } = await saveFourthDocument();

    expect(selectDiscardableEntry(app.account.store.getState())).toBeUndefined();
  });

  it('is uploaded after a purchase without a tap', async () => {
    const { app, owner, sha256 } = await saveFourthDocument();

    await grantPro(owner);
    await syncNow(app);

    expect(await hashServerFiles(owner)).toContain(sha256);
  });
});
