import { once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createDocument,
  createDocumentWithoutFile,
  createUser,
  requestUploadUrl,
  sendRequest,
  updateDocument,
  uploadFile,
  type Owner,
} from '../../test/factories';
import { createTextPdf } from '../../test/pdf/create-pdf';
import { shareDocument } from '../../test/recipient/share';
import { createVisitor } from '../../test/recipient/visitor';
import { getOutcome } from '../../test/responses';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer({ environment: { PDF_BUFFER_MEBIBYTES: '192' } });
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
const { concurrencyLimiter, memoryBudget, pdfProcessor } = server.dependencies;
const pdf = await createTextPdf(['1', '2', '3', '4', '5']);
const box = { pageIndex: 0, left: 0, top: 0, width: 0.5, height: 0.5 };
const redactedShare = await shareDocument(server, {}, { redactions: [box] });

beforeEach(() => waitUntilReserved(0));

async function waitUntilReserved(sizeBytes: number): Promise<void> {
  await vi.waitUntil(() => memoryBudget.getReservedBytes() === sizeBytes, 30_000);
}

function replaceFile(owner: Owner, id: string) {
  return uploadFile(owner, id, pdf);
}

function postUnlock(owner: Owner) {
  return sendRequest(owner, 'POST', '/v1/documents/unlock', pdf, { 'x-pdf-password': 'secret' });
}

function postMerge(owner: Owner, id: string) {
  return sendRequest(owner, 'POST', '/v1/documents/merge', { documentIds: [id] });
}

async function requestRedactedFile(owner: Owner, id: string) {
  await updateDocument(owner, id, { redactions: [box] });
  return sendRequest(owner, 'GET', `/v1/documents/${id}/redacted-file`);
}

/** A request that waited for free memory would never end here. */
function runWithFullBuffer<Result>(operation: () => Promise<Result>): Promise<Result> {
  return memoryBudget.runWithReservation(192 * 2 ** 20, operation);
}

describe.each([
  ['an upload', replaceFile],
  ['an unlock', postUnlock],
  ['a merge', postMerge],
  ['a redaction', requestRedactedFile],
])('%s', (_name, sendPdfRequest) => {
  it('gets 503 with Retry-After while the PDF buffer is full', async () => {
    const owner = await createUser(server);
    const { id } = await createDocument(owner);

    const response = await runWithFullBuffer(() => sendPdfRequest(owner, id));

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
  });

  it('succeeds when it is retried after the overload', async () => {
    const owner = await createUser(server);
    const { id } = await createDocument(owner);
    await runWithFullBuffer(() => sendPdfRequest(owner, id));

    expect(getOutcome(await sendPdfRequest(owner, id))).toBe('200');
  });
});

describe('while stalled uploads hold two thirds of the PDF buffer', () => {
  /** Announces 16 MiB and sends none of it. */
  async function startStalledUpload(): Promise<ClientRequest> {
    const sizeBytes = 16 * 2 ** 20;
    const owner = await createUser(server);
    const { id } = await createDocumentWithoutFile(owner);
    const { pathname } = new URL(await requestUploadUrl(owner, id, { sizeBytes }));
    const headers = { authorization: `Bearer ${owner.accessToken}`, 'content-length': sizeBytes };
    const upload = request(origin + pathname, { method: 'PUT', headers });
    upload.flushHeaders();
    onTestFinished(() => void upload.on('error', () => undefined).destroy());
    return upload;
  }

  beforeEach(async () => {
    await Promise.all(Array.from({ length: 8 }, startStalledUpload));
    await waitUntilReserved(128 * 2 ** 20);
  });

  it('refuses another upload before it receives the body', async () => {
    const upload = await startStalledUpload();

    expect(await once(upload, 'response')).toMatchObject([{ statusCode: 503 }]);
  });

  it('redacts and merges for a recipient', async () => {
    const { visitor, mergePath } = redactedShare;

    expect((await visitor.sendRequest(mergePath)).statusCode).toBe(200);
  });
});

it('releases the reservation of a failed upload', async () => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);

  await uploadFile(owner, id, Buffer.from('Not a PDF'));

  expect(memoryBudget.getReservedBytes()).toBe(0);
});

it('queues 5 page images for each of 50 fair visitors behind one address', async () => {
  const { link, viewPath } = await shareDocument(server, { isFair: true }, { pdf });
  const visitors = Array.from({ length: 50 }, () => createVisitor(server, link));
  for (const visitor of visitors) await visitor.openLink();
  const { calls } = vi.spyOn(concurrencyLimiter, 'runWithLimit').mock;
  const areAllQueued = () => calls.filter(([, subject]) => subject === link.id).length === 250;
  vi.spyOn(pdfProcessor, 'renderPage').mockImplementation(async () => {
    await vi.waitUntil(areAllQueued, 30_000);
    return Buffer.from('image');
  });

  const responses = await Promise.all(
    visitors.flatMap((visitor) =>
      [1, 2, 3, 4, 5].map((pageNumber) => visitor.sendRequest(`${viewPath}/pages/${pageNumber}`)),
    ),
  );

  expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(250);
});
