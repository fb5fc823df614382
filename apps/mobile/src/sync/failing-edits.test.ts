import { createDocument, createOwner, createPosition, getSnapshot } from '../../test/api-owner';
import {
  listStatuses,
  startSyncedApp,
  syncNow,
  type HeadlessApp,
} from '../../test/sync/headless-app';
import { getSyncStatus, listServerDocuments } from '../../test/sync/inspection';
import {
  deleteDocument,
  saveDocument,
  savePosition,
  updateDocument,
  updatePosition,
} from '../../test/sync/local-edits';
import { waitUntil } from '../../test/sync/wait-until';
import { selectSyncFailure } from '../store/sync-selectors';
import { syncRecords } from './sync-records';

function failRequests({ phone }: HeadlessApp, path: string): void {
  const body = { code: 'internal_error', message: '' };
  phone.network.respondWithStatus({ path, count: Infinity }, 500, body);
}

describe('an edit that always gets a 500', () => {
  async function queueFailingEdit() {
    const owner = await createOwner();
    const { id: positionId } = await createPosition(owner);
    const { id: documentId } = await createDocument(owner);
    const app = await startSyncedApp(owner);
    failRequests(app, '/v1/positions/');
    await updatePosition(app, positionId, { title: 'First' });
    return { owner, app, positionId, documentId };
  }

  it('does not block making a document private', async () => {
    const { owner, app, documentId } = await queueFailingEdit();

    await updateDocument(app, documentId, { isPrivate: true });
    await app.account.sync.flushRecords([documentId]);

    expect(await listServerDocuments(owner)).toMatchObject([{ isPrivate: true }]);
  });

  it('does not block a deletion, even with 5 more failing edits before it', async () => {
    const { owner, app, documentId } = await queueFailingEdit();
    for (let index = 0; index < 5; index += 1) await savePosition(app);

    await deleteDocument(app, documentId);
    for (let index = 0; index < 3; index += 1) await app.account.sync.syncRecords();

    expect(await listServerDocuments(owner)).toEqual([]);
  });

  it('does not block an upload', async () => {
    const { owner, app } = await queueFailingEdit();

    const id = await saveDocument(app);
    await waitUntil(() => getSyncStatus(app, id).syncState === 'synced');

    expect((await listServerDocuments(owner))[0]).toMatchObject({ id, fileVersion: 1 });
  });

  it('is reported for its record and in the sync status', async () => {
    const { app, positionId } = await queueFailingEdit();

    await app.account.sync.syncRecords();

    const failure = { code: 'internal_error' };
    expect(getSyncStatus(app, positionId)).toEqual({ syncState: 'failed', failure });
    expect(selectSyncFailure(app.account.store.getState())).toEqual(failure);
  });

  it('is not overtaken by a later edit of its record', async () => {
    const { owner, app, positionId } = await queueFailingEdit();
    await app.account.sync.syncRecords();
    app.phone.network.clearFaults();

    await updatePosition(app, positionId, { title: 'Second' });
    await syncNow(app);

    expect((await getSnapshot(owner)).positions).toMatchObject([{ title: 'Second' }]);
  });
});

it('sends a document only after the failing creation of its position', async () => {
  const owner = await createOwner();
  const app = await startSyncedApp(owner);
  failRequests(app, '/v1/positions/');
  const positionId = await savePosition(app);
  await saveDocument(app, { positionId });
  await app.account.sync.syncRecords();

  app.phone.network.clearFaults();
  await syncNow(app);

  expect(await listServerDocuments(owner)).toMatchObject([{ positionId }]);
});

it.each([
  { failingPath: '/v1/', expectedStatuses: [500] },
  { failingPath: '/v1/positions/', expectedStatuses: [500, 500, 500] },
])(
  'attempts $expectedStatuses.length of 10 edits in one run while $failingPath fails',
  async ({ failingPath, expectedStatuses }) => {
    const app = await startSyncedApp(await createOwner());
    app.account.sync.stopSync();
    for (let index = 0; index < 10; index += 1) await savePosition(app);
    failRequests(app, failingPath);

    await Promise.allSettled([syncRecords(app.account)]);

    expect(listStatuses(app, '/v1/positions/')).toEqual(expectedStatuses);
  },
);
