import { createDocument, createOwner } from '../../test/api-owner';
import { computeSha256, createUniquePdf } from '../../test/sync/file-contents';
import {
  listStatuses,
  startSyncedApp,
  syncNow,
  waitUntilSettled,
  type HeadlessApp,
} from '../../test/sync/headless-app';
import { hashLocalFiles, hashServerFiles } from '../../test/sync/inspection';
import { saveDocument } from '../../test/sync/local-edits';

function respondWithPortalPage({ phone }: HeadlessApp, path: RegExp, status: number): void {
  const response = {
    status,
    headers: { 'content-type': 'text/html' },
    body: Buffer.from('<html>Hotel Wi-Fi</html>'),
  };
  phone.network.interceptRequest({ path }, () => Promise.resolve(response));
}

describe.each([200, 403])('a portal page with status %i', (status) => {
  it.each([
    ['mutation', /^\/v1\/documents\/[^/]+$/],
    ['snapshot', /^\/v1\/snapshot/],
    ['ticket', /upload-tickets$/],
    ['upload', /^\/v1\/uploads/],
  ])('neither confirms nor refuses the %s request', async (_name, path) => {
    const owner = await createOwner();
    const app = await startSyncedApp(owner);
    const pdf = createUniquePdf();
    respondWithPortalPage(app, path, status);

    await saveDocument(app, { pdf });
    await waitUntilSettled(app);

    expect(await hashServerFiles(owner)).toEqual([computeSha256(pdf)]);
  });
});

it('does not store a portal page as a downloaded file', async () => {
  const owner = await createOwner();
  const app = await startSyncedApp(owner);
  respondWithPortalPage(app, /\/file$/, 200);
  const { fileSha256 } = await createDocument(owner);

  await syncNow(app);

  expect(listStatuses(app, '/file')).toEqual([200, 200]);
  expect(await hashLocalFiles(app)).toEqual([fileSha256]);
});
