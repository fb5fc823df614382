import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  assertSuccess,
  createDocument,
  createUser,
  sendRequest,
  updateDocument,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { findColorPoints, getBounds } from '../../../test/pdf/pixels';
import { extractPageTexts, renderPagePixels } from '../../../test/pdf/read-pdf';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { listStoredFileNames, setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const { pdfProcessor } = server.dependencies;
const pdf = await createTextPdf(['Born 23.08.1994']);
const otherPdf = await createTextPdf(['Replacement']);
const otherPdfSha256 = createHash('sha256').update(otherPdf).digest('hex');
const box = { pageIndex: 0, left: 0.1, top: 0.05, width: 0.4, height: 0.1 };

let owner: Owner;
beforeEach(async () => {
  await runDueJobs(server);
  owner = await createUser(server);
});

function getRedactedCopy(id: string) {
  return sendRequest(owner, 'GET', `/v1/documents/${id}/redacted-file`);
}

async function readRedactedTexts(id: string): Promise<string[]> {
  return extractPageTexts(assertSuccess(await getRedactedCopy(id)).rawPayload);
}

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

  it('is not built from a file that was replaced during its build', async () => {
    const { id } = await createDocument(owner, { pdf, redactions: [box] });
    vi.spyOn(pdfProcessor, 'preparePdf').mockImplementationOnce(async (...parameters) => {
      await uploadFile(owner, id, await createTextPdf(['First', 'Second']));
      await updateDocument(owner, id, { redactions: [box] });
      return pdfProcessor.preparePdf(...parameters);
    });

    expect(await readRedactedTexts(id)).toEqual(['', '']);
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
