import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import {
  createDocument,
  createDocumentWithoutFile,
  createProUser,
  createUser,
  getSnapshot,
  requestUploadUrl,
  sendRequest,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createPasswordPdf, createTextPdf } from '../../../test/pdf/create-pdf';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { getOriginalPath, listStoredFileNames, setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';
import { StorageError } from '../../storage/file-store';

const server = await createTestServer();
const { concurrencyLimiter, database, fileStore, pdfProcessor } = server.dependencies;
const pdf = await createTextPdf(['First', 'Second']);
const otherPdf = await createTextPdf(['Replacement']);
const passwordPdf = await createPasswordPdf('secret');

async function createTicket(body: { sizeBytes?: number; baseFileVersion?: number } = {}) {
  const owner = await createUser(server);
  const { id } = await createDocumentWithoutFile(owner);
  return { owner, id, url: await requestUploadUrl(owner, id, { sizeBytes: pdf.length, ...body }) };
}

function postTicket(owner: Owner, id: string, sizeBytes: number) {
  return sendRequest(owner, 'POST', `/v1/documents/${id}/upload-tickets`, { sizeBytes });
}

async function downloadOriginal(owner: Owner, id: string): Promise<Buffer> {
  return (await sendRequest(owner, 'GET', `/v1/documents/${id}/file`)).rawPayload;
}

async function listFileNamesAfterJobs(owner: Owner): Promise<string[]> {
  await runDueJobs(server);
  return listStoredFileNames(owner);
}

describe('an upload ticket', () => {
  it('works once among 5 concurrent requests', async () => {
    const { owner, url } = await createTicket();

    const outcomes = await countOutcomes(5, () => sendRequest(owner, 'PUT', url, pdf));

    expect(outcomes).toEqual({ 200: 1, '403 invalid_upload_ticket': 4 });
  });

  it.each([
    [599, '200'],
    [600, '403 invalid_upload_ticket'],
  ])('after %i seconds gives %s', async (seconds, expected) => {
    const { owner, url } = await createTicket();
    server.clock.advanceBy({ seconds });

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe(expected);
  });

  it('can be neither used nor spent by another account', async () => {
    const { owner, url } = await createTicket();

    const response = await sendRequest(await createUser(server), 'PUT', url, pdf);

    expect(getOutcome(response)).toBe('403 invalid_upload_ticket');
    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe('200');
  });

  it.each([
    [26_214_400, '201'],
    [26_214_401, '413 file_too_large'],
    [-1, '400 invalid_request'],
  ])('for sizeBytes %i is answered with %s', async (sizeBytes, expected) => {
    const { owner, id } = await createTicket();

    expect(getOutcome(await postTicket(owner, id, sizeBytes))).toBe(expected);
  });

  it('is refused when the files of the account fill 20 GiB', async () => {
    const owner = await createProUser(server);
    await Promise.all(Array.from({ length: 20 }, () => createDocumentWithoutFile(owner)));
    await database
      .updateTable('documents')
      .set({ sizeBytes: 1024 ** 3 })
      .where('userId', '=', owner.userId)
      .execute();
    const { id } = await createDocumentWithoutFile(owner);

    expect(getOutcome(await postTicket(owner, id, 1))).toBe('422 account_limit_reached');
  });

  it('is rate-limited', async () => {
    const { owner, id } = await createTicket();
    await setRateLimitCount(server, 'uploadsPerUser', 300);

    expect(getOutcome(await postTicket(owner, id, 1))).toBe('429 rate_limited');
  });
});

describe('a first upload', () => {
  it('describes the file in the snapshot', async () => {
    const { owner, url } = await createTicket();

    await sendRequest(owner, 'PUT', url, pdf);

    const fileSha256 = createHash('sha256').update(pdf).digest('hex');
    expect((await getSnapshot(owner)).documents).toMatchObject([
      {
        fileVersion: 1,
        fileSha256,
        mimeType: 'application/pdf',
        pageCount: 2,
        sizeBytes: pdf.length,
      },
    ]);
  });

  it('stores ciphertext at {userId}/{documentId}/1.pdf', async () => {
    const owner = await createUser(server);
    const { id } = await createDocument(owner, { pdf });

    expect(await readFile(getOriginalPath(owner, id), 'latin1')).not.toMatch(/%PDF-|endobj/);
  });

  it('accepts a PDF with only an owner password', async () => {
    const { owner, id } = await createTicket();

    expect(getOutcome(await uploadFile(owner, id, await createPasswordPdf('')))).toBe('200');
  });

  it.each([
    [30, { pageCount: 30 }],
    [31, { code: 'too_many_pages', details: { pageCount: 31 } }],
  ])('of %i pages gives %j', async (pageCount, expected) => {
    const { owner, id } = await createTicket();

    const response = await uploadFile(
      owner,
      id,
      await createTextPdf(Array<string>(pageCount).fill('Page')),
    );

    expect(response.json()).toMatchObject(expected);
  });

  it.each([
    ['HTML', Buffer.from('<!doctype html><p>Certificate</p>'), '422 invalid_pdf'],
    ['an empty file', Buffer.alloc(0), '422 invalid_pdf'],
    ['a PDF with a user password', passwordPdf, '422 pdf_password_required'],
  ])('refuses %s and stores nothing', async (_name, body, expected) => {
    const { owner, id } = await createTicket();

    expect(getOutcome(await uploadFile(owner, id, body))).toBe(expected);
    expect(await listStoredFileNames(owner)).toEqual([]);
  });

  it.each([
    ['shorter', pdf.length + 1, '400 invalid_request'],
    ['longer', pdf.length - 1, '413 request_too_large'],
  ])('refuses a body that is %s than sizeBytes', async (_name, sizeBytes, expected) => {
    const { owner, url } = await createTicket({ sizeBytes });

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe(expected);
  });

  it('keeps no file when one of its writes fails', async () => {
    const { owner, url } = await createTicket();
    vi.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe('500 internal_error');
    expect(await listFileNamesAfterJobs(owner)).toEqual([]);
  });

  it('keeps no file whose write failed after storing it', async () => {
    const { owner, url } = await createTicket();
    const { writeFile } = fileStore;
    vi.spyOn(fileStore, 'writeFile').mockImplementation(async (key, chunks) => {
      await writeFile(key, chunks);
      throw new StorageError('The reply was lost');
    });

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe('503 service_unavailable');
    expect(await listFileNamesAfterJobs(owner)).toEqual([]);
  });

  it('keeps its file when the database connection fails after the commit', async () => {
    const { owner, id, url } = await createTicket();
    const { runWithLimit } = concurrencyLimiter;
    vi.spyOn(concurrencyLimiter, 'runWithLimit').mockImplementation(async (limit, ...rest) => {
      const result = await runWithLimit(limit, ...rest);
      if (limit.name === 'transactionsPerUser') throw new Error('Connection terminated');
      return result;
    });

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe('503 service_unavailable');
    await runDueJobs(server);

    expect(await downloadOriginal(owner, id)).toEqual(pdf);
  });

  it('keeps no file when the document is deleted during validation', async () => {
    const { owner, id, url } = await createTicket();
    vi.spyOn(pdfProcessor, 'preparePdf').mockImplementationOnce(async (...parameters) => {
      await sendRequest(owner, 'DELETE', `/v1/documents/${id}`);
      return pdfProcessor.preparePdf(...parameters);
    });

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe('404 not_found');
    expect(await listFileNamesAfterJobs(owner)).toEqual([]);
  });

  it('succeeds for 100 documents at once', async () => {
    const owner = await createProUser(server);

    const outcomes = await countOutcomes(100, async () =>
      uploadFile(owner, (await createDocumentWithoutFile(owner)).id, pdf),
    );

    expect(outcomes).toEqual({ 200: 100 });
  });
});

describe('a later upload', () => {
  it('of the same SHA-256 succeeds without a new version, despite a stale baseFileVersion', async () => {
    const { owner, id, url } = await createTicket({ baseFileVersion: 0 });
    await uploadFile(owner, id, pdf);

    expect((await sendRequest(owner, 'PUT', url, pdf)).json()).toMatchObject({ fileVersion: 1 });
    expect(await listStoredFileNames(owner)).toEqual(['1.pdf', '1.template']);
  });

  it('replaces the file and removes the previous version', async () => {
    const owner = await createUser(server);
    const { id } = await createDocument(owner, { pdf });

    await uploadFile(owner, id, otherPdf);

    expect(await listFileNamesAfterJobs(owner)).toEqual(['2.pdf', '2.template']);
    expect(await downloadOriginal(owner, id)).toEqual(otherPdf);
  });

  it('keeps the previous file when the new one is invalid', async () => {
    const owner = await createUser(server);
    const { id } = await createDocument(owner, { pdf });

    await uploadFile(owner, id, Buffer.from('not a PDF'));
    await runDueJobs(server);

    expect(await downloadOriginal(owner, id)).toEqual(pdf);
  });

  it('is refused for a stale baseFileVersion', async () => {
    const { owner, id, url } = await createTicket({ baseFileVersion: 0 });
    await uploadFile(owner, id, otherPdf);

    expect(getOutcome(await sendRequest(owner, 'PUT', url, pdf))).toBe('409 file_version_conflict');
    expect(await downloadOriginal(owner, id)).toEqual(otherPdf);
  });

  it.each([
    [0, { 200: 1, '409 file_version_conflict': 4 }],
    [undefined, { 200: 5 }],
  ])(
    'leaves one intact version of 5 concurrent ones with baseFileVersion %s',
    async (baseFileVersion, expected) => {
      const { owner, id } = await createTicket();

      const outcomes = await countOutcomes(5, async (index) => {
        const body = await createTextPdf([`Version ${index}`]);
        const url = await requestUploadUrl(owner, id, { sizeBytes: body.length, baseFileVersion });
        return sendRequest(owner, 'PUT', url, body);
      });

      expect(outcomes).toEqual(expected);
      expect(await listFileNamesAfterJobs(owner)).toHaveLength(2);
      const fileSha256 = createHash('sha256')
        .update(await downloadOriginal(owner, id))
        .digest('hex');
      expect((await getSnapshot(owner)).documents).toMatchObject([{ fileSha256 }]);
    },
  );
});
