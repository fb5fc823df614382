import type { DocumentPatch } from '@vault/domain';
import { getTestApiUrl } from '../../../server/test/test-api';
import {
  callApi,
  createDocument,
  createLink,
  createOwner,
  createPosition,
} from '../../test/api-owner';
import { forwardRequest } from '../../test/fakes/api-forwarder';
import { LOWER_BOX, TEXT_BOX } from '../../test/redaction/fixtures';
import { listStatuses, reconnectApp, startSyncedApp } from '../../test/sync/headless-app';
import {
  getSyncStatus,
  listServerDocuments,
  listVisibleDocumentIds,
} from '../../test/sync/inspection';
import { deleteDocument, saveDocument, updateDocument } from '../../test/sync/local-edits';
import { waitUntil } from '../../test/sync/wait-until';

/** `everVisibleIds` collects what the link's page shows after each request of the offline phone. */
async function createLiveLinkFixture() {
  const owner = await createOwner({ tier: 'pro' });
  const position = await createPosition(owner);
  const link = await createLink(owner, { positionIds: [position.id] });
  const unlinkedDocument = await createDocument(owner);
  const app = await startSyncedApp(owner);
  const everVisibleIds = new Set<string>();
  app.phone.network.interceptRequest({ count: Infinity }, async (request) => {
    const response = await forwardRequest(getTestApiUrl(), request);
    for (const id of await listVisibleDocumentIds(link)) everVisibleIds.add(id);
    return response;
  });
  app.phone.device.setConnected(false);
  const sharingFields = { positionId: position.id, linkIds: [link.id] };
  return { owner, app, unlinkedDocument, sharingFields, everVisibleIds };
}

it('never shows a document that was saved and then deleted or made private offline', async () => {
  const { app, sharingFields, everVisibleIds } = await createLiveLinkFixture();
  const deletedId = await saveDocument(app, sharingFields);
  const privateId = await saveDocument(app, sharingFields);
  const sharedId = await saveDocument(app, sharingFields);
  await deleteDocument(app, deletedId);
  await updateDocument(app, privateId, { isPrivate: true });

  await reconnectApp(app);

  expect([...everVisibleIds]).toEqual([sharedId]);
});

it.each<DocumentPatch>([{ isPrivate: true }, { category: 'payslip' }])(
  'never shows a stored document that was moved into the link and then given %j',
  async (patch) => {
    const { app, unlinkedDocument, sharingFields, everVisibleIds } = await createLiveLinkFixture();
    await updateDocument(app, unlinkedDocument.id, sharingFields);
    await updateDocument(app, unlinkedDocument.id, patch);

    await reconnectApp(app);

    expect([...everVisibleIds]).toEqual([]);
  },
);

it('sends later redactions with the edit that moves a document into the link', async () => {
  const { owner, app, unlinkedDocument, sharingFields } = await createLiveLinkFixture();
  const redactions = [TEXT_BOX];
  await updateDocument(app, unlinkedDocument.id, sharingFields);
  await updateDocument(app, unlinkedDocument.id, {
    redactions,
    redactedFileSha256: unlinkedDocument.fileSha256,
  });
  app.phone.network.clearFaults();
  const move = app.phone.network.holdResponse({ method: 'PATCH' });

  app.phone.device.setConnected(true);
  await move.arrival;

  expect(await listServerDocuments(owner)).toMatchObject([
    { positionId: sharingFields.positionId, redactions },
  ]);
});

it('keeps the box of another phone when an edit includes later redactions', async () => {
  const { owner, app, unlinkedDocument, sharingFields } = await createLiveLinkFixture();
  const { id } = unlinkedDocument;
  await updateDocument(app, id, sharingFields);
  await updateDocument(app, id, { redactions: [TEXT_BOX], removedRedactions: [] });
  await callApi(owner, 'PATCH', `/v1/documents/${id}`, { redactions: [LOWER_BOX] });

  await reconnectApp(app);

  expect(await listServerDocuments(owner)).toMatchObject([{ redactions: [LOWER_BOX, TEXT_BOX] }]);
});

it('starts no edit request while offline, since it would lack later restrictions', async () => {
  const { app, unlinkedDocument, sharingFields } = await createLiveLinkFixture();
  await updateDocument(app, unlinkedDocument.id, sharingFields);

  await expect(app.account.sync.syncRecords()).rejects.toMatchObject({ code: 'network' });

  expect(listStatuses(app, '/v1/documents/')).toEqual([]);
});

it('does not send a file whose document became private while its ticket was requested', async () => {
  const { app, sharingFields } = await createLiveLinkFixture();
  const { device, network } = app.phone;
  const id = await saveDocument(app, sharingFields);
  network.clearFaults();
  const ticket = network.holdResponse({ path: /upload-tickets/ });
  network.holdRequest({ method: 'PATCH' });
  device.setConnected(true);
  await ticket.arrival;

  await updateDocument(app, id, { isPrivate: true });
  ticket.release();
  await waitUntil(() => getSyncStatus(app, id).syncState !== 'uploading');

  expect(listStatuses(app, '/v1/uploads/')).toEqual([]);
});
