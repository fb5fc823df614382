import type { DocumentPatch } from '@vault/domain';
import { getTestApiUrl } from '../../../server/test/test-api';
import { createDocument, createOwner } from '../../test/api-owner';
import { forwardRequest } from '../../test/fakes/api-forwarder';
import { LOWER_BOX, TEXT_BOX } from '../../test/redaction/fixtures';
import { listStatuses, startSyncedApp, syncNow } from '../../test/sync/headless-app';
import { listServerDocuments } from '../../test/sync/inspection';
import { savePosition, updateDocument } from '../../test/sync/local-edits';
import { waitUntil } from '../../test/sync/wait-until';
import { syncRecords } from './sync-records';

async function startWithDocument() {
  const owner = await createOwner();
  const { id } = await createDocument(owner);
  return { owner, app: await startSyncedApp(owner), id };
}

describe('behind an edit of its document that always fails', () => {
  async function queueFailingEdit() {
    const { owner, app, id } = await startWithDocument();
    await updateDocument(app, id, { redactions: [LOWER_BOX] });
    await syncNow(app);
    app.phone.network.interceptRequest({ method: 'PATCH', count: Infinity }, async (request) =>
      request.body.includes('Failing') ? null : forwardRequest(getTestApiUrl(), request),
    );
    await updateDocument(app, id, { title: 'Failing', isPrivate: false });
    return { owner, app, id };
  }

  it.each<DocumentPatch>([
    { isPrivate: true },
    { category: 'payslip' },
    { redactions: [LOWER_BOX, TEXT_BOX] },
  ])('%j reaches the server', async (restriction) => {
    const { owner, app, id } = await queueFailingEdit();

    await updateDocument(app, id, restriction);
    await app.account.sync.syncRecords();

    expect(await listServerDocuments(owner)).toMatchObject([restriction]);
  });

  it('the removal of a box waits', async () => {
    const { owner, app, id } = await queueFailingEdit();

    await updateDocument(app, id, { redactions: [TEXT_BOX], removedRedactions: [LOWER_BOX] });
    await app.account.sync.syncRecords();

    expect(await listServerDocuments(owner)).toMatchObject([{ redactions: [LOWER_BOX, TEXT_BOX] }]);
  });

  it('the last edit still wins once the failure ends', async () => {
    const { owner, app, id } = await queueFailingEdit();
    await updateDocument(app, id, { isPrivate: true });
    await updateDocument(app, id, { title: 'Last', isPrivate: false });
    await app.account.sync.syncRecords();

    app.phone.network.clearFaults();
    await syncNow(app);

    expect(await listServerDocuments(owner)).toMatchObject([{ title: 'Last', isPrivate: false }]);
  });
});

it('sends isPrivate at once behind a refused edit', async () => {
  const { owner, app, id } = await startWithDocument();
  const refusal = { code: 'paid_feature_required', message: '' };
  app.phone.network.respondWithStatus({ path: '/v1/documents/', method: 'PATCH' }, 402, refusal);
  await updateDocument(app, id, { title: 'Refused' });
  await syncNow(app);

  await updateDocument(app, id, { isPrivate: true });
  await waitUntil(() => listStatuses(app, '/v1/documents/').includes(204));

  expect(await listServerDocuments(owner)).toMatchObject([{ isPrivate: true }]);
});

it('sends isPrivate with a move to a position whose creation fails', async () => {
  const { owner, app, id } = await startWithDocument();
  app.phone.network.loseRequest({ path: '/v1/positions/', count: Infinity });
  const positionId = await savePosition(app);

  await updateDocument(app, id, { positionId, isPrivate: true });
  await app.account.sync.syncRecords();

  expect(await listServerDocuments(owner)).toMatchObject([{ positionId: null, isPrivate: true }]);
});

it('attempts 3 edits and 1 restriction in one run while every write fails', async () => {
  const owner = await createOwner({ tier: 'pro' });
  const ids: string[] = [];
  for (let index = 0; index < 5; index += 1) ids.push((await createDocument(owner)).id);
  const app = await startSyncedApp(owner);
  app.account.sync.stopSync();
  for (const id of ids) await updateDocument(app, id, { isPrivate: true });
  app.phone.network.loseRequest({ method: 'PATCH', count: Infinity });

  await syncRecords(app.account);

  expect(listStatuses(app, '/v1/documents/')).toHaveLength(4);
});
