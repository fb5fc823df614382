import { createHash } from 'node:crypto';
import { copyFile, truncate } from 'node:fs/promises';
import { parse as parseContentDisposition } from 'content-disposition';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  assertSuccess,
  createDocument,
  createDocumentWithoutFile,
  createUser,
  sendRequest,
  updateDocument,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createPasswordPdf, createTextPdf } from '../../../test/pdf/create-pdf';
import { findColorPoints, getBounds } from '../../../test/pdf/pixels';
import { extractPageTexts, renderPagePixels } from '../../../test/pdf/read-pdf';
import { countOutcomes, getOutcome } from '../../../test/responses';
import {
  flipBitInFile,
  getOriginalPath,
  listStoredFileNames,
  setRateLimitCount,
} from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const { pdfProcessor } = server.dependencies;
const pdf = await createTextPdf(['Born 23.08.1994']);
const otherPdf = await createTextPdf(['Replacement']);
const otherPdfSha256 = createHash('sha256').update(otherPdf).digest('hex');
const passwordPdf = await createPasswordPdf('Größe 50%');
const box = { pageIndex: 0, left: 0.1, top: 0.05, width: 0.4, height: 0.1 };

let owner: Owner;
beforeEach(async () => {
  await runDueJobs(server);
  owner = await createUser(server);
});

function getOriginal(id: string) {
  return sendRequest(owner, 'GET', `/v1/documents/${id}/file`);
}

function getRedactedCopy(id: string) {
  return sendRequest(owner, 'GET', `/v1/documents/${id}/redacted-file`);
}

async function readRedactedTexts(id: string): Promise<string[]> {
  return extractPageTexts(assertSuccess(await getRedactedCopy(id)).rawPayload);
}

function postUnlock(password: string, body: Buffer) {
  return sendRequest(owner, 'POST', '/v1/documents/unlock', body, {
    'x-pdf-password': encodeURIComponent(password),
  });
}

describe('the original', () => {
  it('comes back byte for byte, whatever its redactions', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    await runDueJobs(server);

    expect((await getOriginal(id)).rawPayload).toEqual(pdf);
  });

  it('is not found before the upload', async () => {
    const { id } = await createDocumentWithoutFile(owner);

    expect(getOutcome(await getOriginal(id))).toBe('404 not_found');
  });

  it.each([
    ['Prüfung, "Teil 1/2"', 'Prüfung, Teil 1-2.pdf'],
    ['Диплом', 'Диплом.pdf'],
    ['CV\r\nSet-Cookie: a=b', 'CV Set-Cookie a=b.pdf'],
    ['100% 🎓', '100% 🎓.pdf'],
  ])('with the title %j is named %j', async (title, expectedName) => {
    const { id } = await createDocument(owner, { pdf, title });

    const header = String((await getOriginal(id)).headers['content-disposition']);

    expect(parseContentDisposition(header).parameters.filename).toBe(expectedName);
  });

  it.each([
    ['modified', (filePath: string) => flipBitInFile(filePath, 100)],
    ['truncated', (filePath: string) => truncate(filePath, 100)],
    ['emptied', (filePath: string) => truncate(filePath, 0)],
  ])('is not served when the stored file was %s', async (_name, damageFile) => {
    const { id } = await createDocument(owner, { pdf });
    await damageFile(getOriginalPath(owner, id));

    expect(getOutcome(await getOriginal(id))).toBe('500 internal_error');
  });

  it("is not served when it was swapped for another of the owner's files", async () => {
    const { id } = await createDocument(owner, { pdf });
    const payslip = await createDocument(owner, { pdf: otherPdf, category: 'payslip' });
    await copyFile(getOriginalPath(owner, payslip.id), getOriginalPath(owner, id));

    expect(getOutcome(await getOriginal(id))).toBe('500 internal_error');
  });
});

describe('the redacted copy', () => {
  it('lacks the covered text at once, before any job runs', async () => {
    const { id } = await createDocument(owner, { pdf });

    await updateDocument(owner, id, { redactions: [box] });

    expect(await readRedactedTexts(id)).toEqual(['']);
  });

  it('applies boxes that arrived before the file', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });

    expect(await readRedactedTexts(id)).toEqual(['']);
  });

  it('has its text again after the boxes are removed', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    await runDueJobs(server);

    await updateDocument(owner, id, { redactions: [] });

    expect(await readRedactedTexts(id)).toEqual(['Born 23.08.1994']);
  });

  it('replaces the previous template in the store', async () => {
    const { id } = await createDocument(owner, { pdf });
    await updateDocument(owner, id, { redactions: [box] });

    await runDueJobs(server);

    expect(await listStoredFileNames(owner)).toEqual(['1.pdf', '1.template']);
  });

  it('is an error, not the previous copy, when the build fails', async () => {
    const { id } = await createDocument(owner, { pdf });
    await updateDocument(owner, id, { redactions: [box] });
    vi.spyOn(pdfProcessor, 'preparePdf').mockRejectedValueOnce(new Error('Build failed'));

    expect(getOutcome(await getRedactedCopy(id))).toBe('500 internal_error');
  });

  it('has the boxes that arrived during its build', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    vi.spyOn(pdfProcessor, 'preparePdf').mockImplementationOnce(async (...parameters) => {
      await updateDocument(owner, id, { redactions: [{ ...box, height: 0.5 }] });
      return pdfProcessor.preparePdf(...parameters);
    });

    const pixels = await renderPagePixels((await getRedactedCopy(id)).rawPayload, 0);

    expect(getBounds(findColorPoints(pixels, [0, 0, 0])).bottom).toBe(0.55);
  });

  it('is built once for 5 concurrent requests', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    const preparePdf = vi.spyOn(pdfProcessor, 'preparePdf');

    expect(await countOutcomes(5, () => getRedactedCopy(id))).toEqual({ 200: 5 });
    expect(preparePdf).toHaveBeenCalledOnce();
  });

  it.each([
    ['unchanged boxes, which need no build', [box], '200'],
    ['changed boxes', [box, box], '429 rate_limited'],
  ])('at the rate limit of builds answers %s', async (_name, redactions, expected) => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    await runDueJobs(server);
    await setRateLimitCount(server, 'buildsPerUser', 300);

    await updateDocument(owner, id, { redactions });

    expect(getOutcome(await getRedactedCopy(id))).toBe(expected);
  });
});

describe('replacing a redacted file', () => {
  it('withholds the new file until its boxes are sent', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });

    await uploadFile(owner, id, otherPdf);

    expect(getOutcome(await getRedactedCopy(id))).toBe('409 redactions_outdated');
  });

  it.each([[[]], [[{ ...box, top: 0.8 }]]])(
    'withholds the stored file once boxes %j for the next one arrive',
    async (redactions) => {
      const { id } = await createDocument(owner, { pdf, redactions: [box] });

      await updateDocument(owner, id, { redactions, redactedFileSha256: otherPdfSha256 });

      expect(getOutcome(await getRedactedCopy(id))).toBe('409 redactions_outdated');
    },
  );

  it.each([
    [[], ['Replacement']],
    [[box], ['']],
  ])('applies boxes %j that were sent ahead of the new file', async (redactions, expectedTexts) => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    await updateDocument(owner, id, { redactions, redactedFileSha256: otherPdfSha256 });

    await uploadFile(owner, id, otherPdf);

    expect(await readRedactedTexts(id)).toEqual(expectedTexts);
  });

  it('serves the new file when the boxes had been removed before', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    await updateDocument(owner, id, { redactions: [] });

    await uploadFile(owner, id, otherPdf);

    expect(await readRedactedTexts(id)).toEqual(['Replacement']);
  });
});

describe('the unlocked copy', () => {
  it('opens without a password', async () => {
    const response = await postUnlock('Größe 50%', passwordPdf);

    expect(await extractPageTexts(response.rawPayload)).toEqual(['Protected pay slip']);
  });

  it('is not stored', async () => {
    assertSuccess(await postUnlock('Größe 50%', passwordPdf));

    expect(await listStoredFileNames(owner)).toEqual([]);
  });

  it.each([
    ['a wrong password', passwordPdf, '422 pdf_password_incorrect'],
    ['a file that is not a PDF', Buffer.from('<html>'), '422 invalid_pdf'],
    ['25 MB plus one byte', Buffer.alloc(26_214_401), '413 file_too_large'],
  ])('is refused for %s', async (_name, body, expected) => {
    expect(getOutcome(await postUnlock('wrong', body))).toBe(expected);
  });

  it('is rate-limited', async () => {
    await postUnlock('wrong', passwordPdf);
    await setRateLimitCount(server, 'unlocksPerUser', 120);

    expect(getOutcome(await postUnlock('Größe 50%', passwordPdf))).toBe('429 rate_limited');
  });
});
