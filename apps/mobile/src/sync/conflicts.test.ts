import {
  callApi,
  createDocument,
  createOwner,
  createPosition,
  getSnapshot,
  uploadFile,
} from '../../test/api-owner';
import { LOWER_BOX, TEXT_BOX } from '../../test/redaction/fixtures';
import { computeSha256, createUniquePdf } from '../../test/sync/file-contents';
import {
  reconnectApp,
  startSyncedApp,
  syncNow,
  waitUntilSettled,
} from '../../test/sync/headless-app';
import {
  hashServerFiles,
  listLocalDocuments,
  listServerDocuments,
} from '../../test/sync/inspection';
import { replaceFile, saveDocument, updateDocument } from '../../test/sync/local-edits';
import { saveRedactions } from '../features/redaction/redactions';

async function createOfflineFixture() {
  const owner = await createOwner();
  const position = await createPosition(owner);
  const { id } = await createDocument(owner, { title: 'Reference', positionId: position.id });
  const app = await startSyncedApp(owner);
  app.phone.device.setConnected(false);
  return { owner, app, id, positionId: position.id, pdf: createUniquePdf() };
}

it('merges the offline edits of two phones per field, and the last to arrive wins', async () => {
  const { owner, app, id } = await createOfflineFixture();
  const otherApp = await startSyncedApp(owner);
  otherApp.phone.device.setConnected(false);
  await updateDocument(app, id, { title: 'First', issuer: 'IHK' });
  await updateDocument(otherApp, id, { title: 'Second', issueDate: '2024-04-12' });

  await reconnectApp(app);
  await reconnectApp(otherApp);
  await syncNow(app);

  expect(listLocalDocuments(app)).toMatchObject([
    { title: 'Second', issuer: 'IHK', issueDate: '2024-04-12' },
  ]);
  expect(listLocalDocuments(otherApp)).toEqual(listLocalDocuments(app));
});

it('keeps the box of another phone when an offline edit removes a different one', async () => {
  const owner = await createOwner();
  const document = await createDocument(owner, { redactions: [TEXT_BOX] });
  const app = await startSyncedApp(owner);
  app.phone.device.setConnected(false);
  await saveRedactions(app.account, [{ document, redactions: [] }]);
  const redactions = [TEXT_BOX, LOWER_BOX];
  await callApi(owner, 'PATCH', `/v1/documents/${document.id}`, { redactions });

  await reconnectApp(app);

  expect(await listServerDocuments(owner)).toMatchObject([{ redactions: [LOWER_BOX] }]);
});

it('drops an edit of a document that another phone deleted', async () => {
  const { owner, app, id } = await createOfflineFixture();
  await updateDocument(app, id, { title: 'Edited' });
  await callApi(owner, 'DELETE', `/v1/documents/${id}`);

  await reconnectApp(app);

  expect(app.account.store.getState().data).toMatchObject({ outbox: [], fileSha256s: [] });
});

it('keeps a new document, unlinked, when another phone deleted its position', async () => {
  const { owner, app, positionId, pdf } = await createOfflineFixture();
  await saveDocument(app, { positionId, pdf });
  await callApi(owner, 'DELETE', `/v1/positions/${positionId}`);

  await reconnectApp(app);

  expect((await getSnapshot(owner)).documents[0]).toMatchObject({
    positionId: null,
    fileSha256: computeSha256(pdf),
  });
});

it('makes a replacement a new unlinked document when another phone deleted the original', async () => {
  const { owner, app, id, pdf } = await createOfflineFixture();
  await replaceFile(app, id, pdf);
  await callApi(owner, 'DELETE', `/v1/documents/${id}`);

  await reconnectApp(app);

  expect(await listServerDocuments(owner)).toMatchObject([
    { title: 'Reference', positionId: null, fileSha256: computeSha256(pdf) },
  ]);
});

it('keeps both files when two phones replace the same one', async () => {
  const { owner, app, id, pdf } = await createOfflineFixture();
  await replaceFile(app, id, pdf);
  const { fileSha256 } = await uploadFile(owner, id, createUniquePdf());

  await reconnectApp(app);

  expect(await hashServerFiles(owner)).toEqual([computeSha256(pdf), fileSha256]);
});

it('makes the conflict copy private when another phone made the original private', async () => {
  const { owner, app, id, pdf } = await createOfflineFixture();
  await replaceFile(app, id, pdf);
  await uploadFile(owner, id, createUniquePdf());
  await callApi(owner, 'PATCH', `/v1/documents/${id}`, { category: 'payslip' });

  await reconnectApp(app);

  expect((await getSnapshot(owner)).documents[0]).toMatchObject({
    isPrivate: true,
    fileSha256: computeSha256(pdf),
  });
});

it('sees no conflict with its own replacement whose reply is still missing', async () => {
  const { owner, app, id, pdf } = await createOfflineFixture();
  await replaceFile(app, id, createUniquePdf());
  const firstUpload = app.phone.network.holdResponse({ path: '/v1/uploads/' });
  app.phone.device.setConnected(true);
  await firstUpload.arrival;

  await replaceFile(app, id, pdf);
  firstUpload.release();
  await waitUntilSettled(app);

  expect(await hashServerFiles(owner)).toEqual([computeSha256(pdf)]);
});
