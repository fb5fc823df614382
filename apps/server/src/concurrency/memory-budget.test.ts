import { expect, it, vi } from 'vitest';
import {
  createDocument,
  createUser,
  sendRequest,
  updateDocument,
  uploadFile,
  type Owner,
} from '../../test/factories';
import { createTextPdf } from '../../test/pdf/create-pdf';
import { getOutcome } from '../../test/responses';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer({ environment: { PDF_BUFFER_MEBIBYTES: '128' } });
const { memoryBudget } = server.dependencies;

async function replaceFile(owner: Owner, id: string) {
  return uploadFile(owner, id, await createTextPdf(['Replacement']));
}

function postMerge(owner: Owner, id: string) {
  return sendRequest(owner, 'POST', '/v1/documents/merge', { documentIds: [id] });
}

async function requestRedactedFile(owner: Owner, id: string) {
  const box = { pageIndex: 0, left: 0, top: 0, width: 0.5, height: 0.5 };
  await updateDocument(owner, id, { redactions: [box] });
  return sendRequest(owner, 'GET', `/v1/documents/${id}/redacted-file`);
}

it.each([
  ['an upload', replaceFile],
  ['a merge', postMerge],
  ['a redaction', requestRedactedFile],
])('queues %s while the budget is fully reserved', async (_name, sendPdfRequest) => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);
  const runWithReservation = vi.spyOn(memoryBudget, 'runWithReservation');
  const waitUntilQueued = () =>
    vi.waitUntil(() => runWithReservation.mock.calls.length === 2, 30_000);

  const [, response] = await Promise.all([
    memoryBudget.runWithReservation(128 * 2 ** 20, waitUntilQueued),
    sendPdfRequest(owner, id),
  ]);

  expect(getOutcome(response)).toBe('200');
});

it('releases the reservation of a failed upload', async () => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);

  await uploadFile(owner, id, Buffer.from('Not a PDF'));

  expect(memoryBudget.getReservedBytes()).toBe(0);
});
