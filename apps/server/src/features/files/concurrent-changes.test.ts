import { describe, expect, it, vi } from 'vitest';
import { createDocument, sendRequest, updateDocument, uploadFile } from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { extractPageTexts } from '../../../test/pdf/read-pdf';
import { shareDocument, updateLink, type Share } from '../../../test/recipient/share';
import { getPageText } from '../../../test/recipient/visitor';
import { getOutcome } from '../../../test/responses';
import { createTestServer } from '../../../test/test-server';
import { StaleFileError } from '../../storage/stale-file';

const server = await createTestServer();
const { fileStore } = server.dependencies;
const replacementPdf = await createTextPdf(['Replacement']);

function replaceFile({ owner, document }: Share) {
  return uploadFile(owner, document.id, replacementPdf);
}

function deleteDocument({ owner, document }: Share) {
  return sendRequest(owner, 'DELETE', `/v1/documents/${document.id}`);
}

function deleteAccount({ owner }: Share) {
  return sendRequest(owner, 'DELETE', '/v1/account');
}

/** Before the next file is opened, runs `applyChange` and deletes that file as its job would. */
function interruptNextRead(applyChange: () => Promise<unknown>): void {
  vi.spyOn(fileStore, 'openFile').mockImplementationOnce(async (key) => {
    await applyChange();
    await fileStore.deleteFile(key);
    return fileStore.openFile(key);
  });
}

describe.each([
  [
    'the original',
    ({ owner, document }: Share) => sendRequest(owner, 'GET', `/v1/documents/${document.id}/file`),
  ],
  [
    'the redacted copy',
    ({ owner, document }: Share) =>
      sendRequest(owner, 'GET', `/v1/documents/${document.id}/redacted-file`),
  ],
  [
    "the owner's merge",
    ({ owner, document }: Share) =>
      sendRequest(owner, 'POST', '/v1/documents/merge', { documentIds: [document.id] }),
  ],
  ['Download PDF', ({ visitor, downloadPath }: Share) => visitor.sendRequest(downloadPath)],
  ['Download all', ({ visitor, mergePath }: Share) => visitor.sendRequest(mergePath)],
])('%s', (_name, requestPdf) => {
  it('is the new file after a concurrent Replace', async () => {
    const share = await shareDocument(server, { watermark: false });
    interruptNextRead(() => replaceFile(share));

    const { rawPayload } = await requestPdf(share);

    expect(await extractPageTexts(rawPayload)).toEqual(['Replacement']);
  });

  it('is not found after a concurrent deletion', async () => {
    const share = await shareDocument(server);
    interruptNextRead(() => deleteDocument(share));

    expect((await requestPdf(share)).statusCode).toBe(404);
  });
});

it.each([
  ['Replace', 200, replaceFile],
  ['deletion', 404, deleteDocument],
])('answers a page image after a concurrent %s with %i', async (_name, expected, applyChange) => {
  const share = await shareDocument(server);
  interruptNextRead(() => applyChange(share));

  expect((await share.visitor.sendRequest(share.imagePath)).statusCode).toBe(expected);
});

it("merges a link's other documents after a concurrent deletion", async () => {
  const share = await shareDocument(server, { watermark: false }, { category: 'cv' });
  const { id } = await createDocument(share.owner, { pdf: await createTextPdf(['Diploma']) });
  await updateLink(share.owner, share.link, { documentIds: [share.document.id, id] });
  interruptNextRead(() => deleteDocument(share));

  expect(await share.visitor.readPdfTexts(share.mergePath)).toEqual(['Diploma']);
});

it.each([
  ['Replace', replaceFile],
  ['deletion', deleteDocument],
  ['account deletion', deleteAccount],
])('completes the template job after a concurrent %s', async (_name, applyChange) => {
  const share = await shareDocument(server);
  const redactions = [{ pageIndex: 0, left: 0, top: 0, width: 1, height: 0.5 }];
  await updateDocument(share.owner, share.document.id, { redactions });
  interruptNextRead(() => applyChange(share));

  await expect(runDueJobs(server)).resolves.toBeUndefined();
});

it('answers an upload with 404 when a deletion removes its directory', async () => {
  const share = await shareDocument(server);
  vi.spyOn(fileStore, 'writeFile').mockImplementationOnce(async () => {
    await deleteDocument(share);
    throw new StaleFileError('The directory was deleted');
  });

  expect(getOutcome(await replaceFile(share))).toBe('404 not_found');
});

it('shows the unavailable page when the account is deleted before a download is logged', async () => {
  const share = await shareDocument(server);
  vi.spyOn(fileStore, 'openFile').mockImplementationOnce(async (key) => {
    await deleteAccount(share);
    return fileStore.openFile(key);
  });

  const response = await share.visitor.sendRequest(share.downloadPath);

  expect(getPageText(response)).toContain('This link is no longer available');
});
