import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { deflateSync } from 'node:zlib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createDocumentWithoutFile,
  createUser,
  requestUploadUrl,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { createRawPdf, formatImage, formatStream } from '../../../test/pdf/create-raw-pdf';
import { getOutcome } from '../../../test/responses';
import { flipBitInFile, getOriginalPath, listStoredFileNames } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer({ environment: { PDF_PROCESS_COUNT: '2' } });
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
const pdf = await createTextPdf(['Certificate']);

let owner: Owner;
let documentId: string;
beforeEach(async () => {
  owner = await createUser(server);
  documentId = (await createDocumentWithoutFile(owner)).id;
});

/** Inserts white space before `startxref`, which moves no object. */
function padPdf(sizeBytes: number): Buffer {
  const offset = pdf.lastIndexOf('startxref');
  return Buffer.concat([
    pdf.subarray(0, offset),
    Buffer.alloc(sizeBytes - pdf.length, '\n'),
    pdf.subarray(offset),
  ]);
}

/** Without a `content-length` in `headers`, the body is chunked. */
async function startUpload(sizeBytes: number, headers = {}): Promise<ClientRequest> {
  const { pathname } = new URL(await requestUploadUrl(owner, documentId, { sizeBytes }));
  const upload = request(origin + pathname, {
    method: 'PUT',
    headers: { authorization: `Bearer ${owner.accessToken}`, ...headers },
  });
  upload.flushHeaders();
  return upload;
}

async function finishUpload(upload: ClientRequest, body: Buffer): Promise<string> {
  const [response] = await Promise.all([
    new Promise<IncomingMessage>((resolve) => upload.once('response', resolve)),
    once(upload.end(body), 'finish'),
  ]);
  return getOutcome({ statusCode: Number(response.statusCode), body: await text(response) });
}

async function waitUntilTicketsAreRedeemed(): Promise<void> {
  const tickets = server.dependencies.database
    .selectFrom('uploadTickets')
    .selectAll()
    .where('userId', '=', owner.userId);
  await vi.waitUntil(async () => (await tickets.execute()).length === 0, {
    timeout: 30_000,
    interval: 5,
  });
}

async function abortUpload(upload: ClientRequest): Promise<void> {
  await once(upload.destroy(), 'error');
}

async function downloadOriginal(): Promise<Buffer> {
  const headers = { authorization: `Bearer ${owner.accessToken}` };
  const response = await fetch(`${origin}/v1/documents/${documentId}/file`, { headers });
  return Buffer.from(await response.arrayBuffer());
}

it('returns a chunked upload of exactly 25 MB byte for byte', async () => {
  const largePdf = padPdf(26_214_400);

  expect(await finishUpload(await startUpload(26_214_400), largePdf)).toBe('200');
  expect((await downloadOriginal()).equals(largePdf)).toBe(true);
});

it.each([
  ['with Content-Length', { 'content-length': 26_214_401 }],
  ['chunked', {}],
])('refuses 25 MB plus one byte, %s, and stores nothing', async (_name, headers) => {
  const upload = await startUpload(26_214_400, headers);

  expect(await finishUpload(upload, padPdf(26_214_401))).toBe('413 file_too_large');
  expect(await listStoredFileNames(owner)).toEqual([]);
});

it('delivers the 413 to a client that keeps sending', async () => {
  expect(await finishUpload(await startUpload(1000), padPdf(60_000_000))).toBe(
    '413 file_too_large',
  );
});

it('delivers the 413 for oversized JSON to a client that keeps sending', async () => {
  const headers = { 'content-type': 'application/json' };
  const jsonRequest = request(`${origin}/v1/auth/codes`, { method: 'POST', headers });

  expect(await finishUpload(jsonRequest, Buffer.alloc(30_000_000, ' '))).toBe(
    '413 request_too_large',
  );
});

it.each(['application/pdf', 'application/x-www-form-urlencoded', 'application/json'])(
  'accepts a PDF that is sent as %s',
  async (contentType) => {
    const upload = await startUpload(pdf.length, { 'content-type': contentType });

    expect(await finishUpload(upload, pdf)).toBe('200');
  },
);

it('completes an upload whose ticket expires during the transfer', async () => {
  const upload = await startUpload(pdf.length);
  await waitUntilTicketsAreRedeemed();
  server.clock.advanceBy({ minutes: 20 });

  expect(await finishUpload(upload, pdf)).toBe('200');
});

it('stores only the retry after 10 aborted uploads, whose first half is a valid PDF', async () => {
  const uploads = await Promise.all(Array.from({ length: 10 }, () => startUpload(2 * pdf.length)));
  for (const upload of uploads) upload.write(pdf);
  await waitUntilTicketsAreRedeemed();
  await Promise.all(uploads.map(abortUpload));

  expect(await finishUpload(await startUpload(5000), padPdf(5000))).toBe('200');
  expect(await listStoredFileNames(owner)).toEqual(['1.pdf', '1.template']);
});

it('refuses a PDF that inflates past the memory limit while another upload succeeds', async () => {
  const inflatingPdf = createRawPdf({
    pageEntries: `/Contents [${'6 0 R '.repeat(30)}]`,
    objects: [formatStream('/Filter /FlateDecode', deflateSync(Buffer.alloc(32_000_000, ' ')))],
  });

  const outcomes = await Promise.all(
    [inflatingPdf, pdf].map(async (body) =>
      finishUpload(await startUpload(body.length, { 'content-length': body.length }), body),
    ),
  );

  expect(outcomes).toEqual(['422 pdf_too_complex', '200']);
});

it('never completes the download of a modified file', async () => {
  await uploadFile(owner, documentId, padPdf(2_000_000));
  await flipBitInFile(getOriginalPath(owner, documentId), 100);

  await expect(downloadOriginal()).rejects.toThrow('terminated');
});

describe('a response that is built in memory', () => {
  const { getReservedBytes } = server.dependencies.memoryBudget;
  // Exceeds the socket buffers, and cannot be compressed.
  const imagePdf = createRawPdf({
    resourceEntries: '/XObject << /Image 6 0 R >>',
    objects: [formatImage(1, 1, '/Filter /JBIG2Decode', randomBytes(20_000_000))],
  });

  function postWithoutReading(path: string, body: Buffer | string): Promise<IncomingMessage> {
    const headers = {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'application/json',
      'x-pdf-password': 'secret',
    };
    return new Promise((resolve) => {
      request(origin + path, { method: 'POST', headers, agent: false }, resolve).end(body);
    });
  }

  async function requestMerge(): Promise<IncomingMessage> {
    await uploadFile(owner, documentId, imagePdf);
    return postWithoutReading('/v1/documents/merge', JSON.stringify({ documentIds: [documentId] }));
  }

  it.each([
    ['a merge', requestMerge],
    ['an unlock', () => postWithoutReading('/v1/documents/unlock', imagePdf)],
  ])('is reserved until the client of %s disconnects', async (_name, requestPdf) => {
    const response = await requestPdf();
    expect(getReservedBytes()).toBeGreaterThan(20_000_000);

    response.destroy();

    await expect.poll(getReservedBytes, { timeout: 30_000 }).toBe(0);
  });
});
