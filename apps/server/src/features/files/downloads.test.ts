import { copyFile, truncate } from 'node:fs/promises';
import { parse as parseContentDisposition } from 'content-disposition';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDocument,
  createDocumentWithoutFile,
  createUser,
  sendRequest,
  type Owner,
} from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { getOutcome } from '../../../test/responses';
import { flipBitInFile, getOriginalPath } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const pdf = await createTextPdf(['Born 23.08.1994']);
const otherPdf = await createTextPdf(['Replacement']);
const box = { pageIndex: 0, left: 0.1, top: 0.05, width: 0.4, height: 0.1 };

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

function getOriginal(id: string) {
  return sendRequest(owner, 'GET', `/v1/documents/${id}/file`);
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
