import { createDocument, createOwner, uploadFile } from '../../test/api-owner';
import { computeSha256, createUniquePdf } from '../../test/sync/file-contents';
import {
  createHeadlessPhone,
  startApp,
  startSyncedApp,
  waitUntilSettled,
} from '../../test/sync/headless-app';
import { hashLocalFiles, listLocalDocuments } from '../../test/sync/inspection';
import { deleteDocument } from '../../test/sync/local-edits';
import { waitUntil } from '../../test/sync/wait-until';

const DOWNLOAD = { method: 'GET', path: /\/file$/ };

it('gives a new phone the records before the files', async () => {
  const owner = await createOwner();
  await createDocument(owner, { title: 'Reference' });
  const phone = await createHeadlessPhone();
  const download = phone.network.holdRequest(DOWNLOAD);

  const app = await startApp(phone, owner);
  await download.arrival;

  expect(listLocalDocuments(app)).toMatchObject([{ title: 'Reference' }]);
});

it('stores the originals on a new phone byte for byte', async () => {
  const owner = await createOwner();
  const pdf = createUniquePdf();
  await createDocument(owner, { pdf });

  const app = await startSyncedApp(owner);

  expect(await hashLocalFiles(app)).toEqual([computeSha256(pdf)]);
});

it('downloads the other files past one that keeps failing', async () => {
  const owner = await createOwner();
  const intact = await createDocument(owner);
  const failing = await createDocument(owner);
  const phone = await createHeadlessPhone();
  phone.network.loseRequest({ path: `/v1/documents/${failing.id}/file`, count: Infinity });

  const app = await startApp(phone, owner);
  await waitUntil(() => app.account.store.getState().data.fileSha256s.length > 0);

  expect(await hashLocalFiles(app)).toEqual([intact.fileSha256]);
});

it('ends with the new file when another phone replaces it during the download', async () => {
  const owner = await createOwner();
  const { id } = await createDocument(owner);
  const phone = await createHeadlessPhone();
  const download = phone.network.holdRequest(DOWNLOAD);
  const app = await startApp(phone, owner);
  await download.arrival;

  const { fileSha256 } = await uploadFile(owner, id, createUniquePdf());
  download.release();
  await waitUntilSettled(app);

  expect(await hashLocalFiles(app)).toEqual([fileSha256]);
});

it('does not store the file of a document that was deleted during the download', async () => {
  const owner = await createOwner();
  const kept = await createDocument(owner);
  const deleted = await createDocument(owner);
  const phone = await createHeadlessPhone();
  const download = phone.network.holdResponse(DOWNLOAD);
  phone.network.holdRequest({ method: 'DELETE' });
  const app = await startApp(phone, owner);
  await download.arrival;

  await deleteDocument(app, deleted.id);
  download.release();
  await waitUntil(() => app.account.store.getState().data.fileSha256s.length > 0);

  expect(await hashLocalFiles(app)).toEqual([kept.fileSha256]);
});
