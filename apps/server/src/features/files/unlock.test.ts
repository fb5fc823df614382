import { beforeEach, describe, expect, it } from 'vitest';
import { assertSuccess, createUser, sendRequest, type Owner } from '../../../test/factories';
import { createPasswordPdf } from '../../../test/pdf/create-pdf';
import { extractPageTexts } from '../../../test/pdf/read-pdf';
import { getOutcome } from '../../../test/responses';
import { listStoredFileNames, setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const passwordPdf = await createPasswordPdf('Größe 50%');

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

function postUnlock(password: string, body: Buffer) {
  return sendRequest(owner, 'POST', '/v1/documents/unlock', body, {
    'x-pdf-password': encodeURIComponent(password),
  });
}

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
