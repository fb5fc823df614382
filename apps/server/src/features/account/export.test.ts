import { rm, utimes } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { unzipSync, type Unzipped } from 'fflate';
import { expect, it } from 'vitest';
import { createVisitedFairLink } from '../../../test/recipient/fair-link';
import {
  assertSuccess,
  createDocument,
  createDocumentWithoutFile,
  createLink,
  createPosition,
  createProUser,
  createUser,
  sendFakeReceipt,
  sendRequest,
  signIn,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { runDueJobs, runJob } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { CONTACT_FORM, createVisitor } from '../../../test/recipient/visitor';
import { getOutcome } from '../../../test/responses';
import {
  flipBitInFile,
  getOriginalPath,
  listStoredFileNames,
  setRateLimitCount,
} from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';
import { insertAccessEvents } from '../access-log/access-log.repository';
import { getUser } from '../users/users.repository';
import { createExport } from './export.service';

const server = await createTestServer();
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });

function requestExport(owner: Owner) {
  return sendRequest(owner, 'GET', '/v1/account/export');
}

async function exportFiles(owner: Owner): Promise<Unzipped> {
  return unzipSync(assertSuccess(await requestExport(owner)).rawPayload);
}

/** The returned ZIP has not opened a file yet: its long access log waits for a reader. */
async function startExport(owner: Owner): Promise<Readable> {
  await insertOpenEvents((await createLink(owner)).id, 5000);
  const user = await getUser(server.dependencies.database, owner.userId);
  return (await createExport(server.dependencies, user)).stream;
}

function parseJson(file: Uint8Array | undefined): unknown {
  return JSON.parse(new TextDecoder().decode(file));
}

async function readAccessLog(zip: Readable): Promise<unknown[]> {
  return parseJson(unzipSync(await buffer(zip))['access-log.json']) as unknown[];
}

async function insertOpenEvents(linkId: string, eventCount: number): Promise<void> {
  const event = { action: 'open', documentId: null, visitorNumber: 1, viewerLabel: 'Zoë' } as const;
  const events = Array.from({ length: eventCount }, () => ({
    ...event,
    at: server.clock.getNow(),
  }));
  await insertAccessEvents(server.dependencies.database, linkId, events);
}

it('holds each original, private ones included, byte for byte under a unique name', async () => {
  const owner = await createUser(server);
  const [firstPdf, secondPdf] = [await createTextPdf(['First']), await createTextPdf(['Second'])];
  await createDocument(owner, { title: 'Prüfung 1/2', pdf: firstPdf });
  server.clock.advanceBy({ seconds: 1 });
  await createDocument(owner, { title: 'Prüfung 1/2', pdf: secondPdf, isPrivate: true });

  const files = await exportFiles(owner);

  expect(files['documents/Prüfung 1-2.pdf']).toEqual(new Uint8Array(firstPdf));
  expect(files['documents/Prüfung 1-2 (2).pdf']).toEqual(new Uint8Array(secondPdf));
});

it('holds all records after a downgrade', async () => {
  const owner = await createProUser(server);
  await createPosition(owner, { note: 'Night shifts' });
  const { id } = await createDocument(owner, { title: 'First aid', validUntil: '2027-04-10' });
  await createVisitedFairLink(owner, [id]);
  await sendFakeReceipt(owner, 'revoked');

  const files = await exportFiles(owner);

  expect(parseJson(files['records.json'])).toMatchObject({
    profile: { email: owner.email, tier: 'free' },
    positions: [{ note: 'Night shifts' }],
    documents: [{ id, filePath: 'documents/First aid.pdf' }],
    links: [{ fairName: 'Jobmesse' }],
    reminders: [{ documentId: id }],
    contacts: [{ name: 'Jane Doe' }],
    purchases: [{ plan: 'lifetime', isActive: false }],
  });
  expect(parseJson(files['access-log.json'])).toMatchObject([{ action: 'open' }]);
});

it('lists a document that has no stored file', async () => {
  const owner = await createUser(server);
  const { id } = await createDocumentWithoutFile(owner);

  const files = await exportFiles(owner);

  expect(parseJson(files['records.json'])).toMatchObject({ documents: [{ id, filePath: null }] });
});

it('holds nothing of another account', async () => {
  const other = await createProUser(server);
  await createVisitedFairLink(other, [(await createDocument(other)).id]);

  const files = await exportFiles(await createUser(server));

  expect(Object.keys(files)).toEqual(['access-log.json', 'records.json']);
  expect(parseJson(files['access-log.json'])).toEqual([]);
  expect(parseJson(files['records.json'])).toMatchObject({ contacts: [], purchases: [] });
});

it('holds no key or hash', async () => {
  const owner = await createProUser(server);
  await createLink(owner, { pin: '123456' });

  const response = assertSuccess(await requestExport(owner));

  expect(response.body).not.toMatch(/Hash|wrappedDataKey|encryptedToken|authId|purchaseId/);
});

it('announces its exact length', async () => {
  const owner = await createUser(server);
  await createDocument(owner, { title: 'Диплом' });

  const { headers, rawPayload } = assertSuccess(await requestExport(owner));

  expect(Number(headers['content-length'])).toBe(rawPayload.length);
});

it('holds a long access log without the events that arrive during the download', async () => {
  const owner = await createProUser(server);
  const olderLink = await createLink(owner);
  server.clock.advanceBy({ seconds: 1 });
  const zip = await startExport(owner);

  await insertOpenEvents(olderLink.id, 1);

  expect(await readAccessLog(zip)).toHaveLength(5000);
});

it('holds the previous label of a visitor who sends a contact during the download', async () => {
  const owner = await createProUser(server);
  const visitor = createVisitor(server, await createLink(owner, { isFair: true }));
  await visitor.openLink();
  server.clock.advanceBy({ seconds: 1 });
  const zip = await startExport(owner);

  await visitor.postForm('/contacts', CONTACT_FORM);

  expect((await readAccessLog(zip)).at(-1)).toMatchObject({ viewerLabel: 'Visitor 1' });
});

it('holds an event whose retention ends during the download', async () => {
  const owner = await createProUser(server);
  await insertOpenEvents((await createLink(owner, { expiresAt: '2027-01-31' })).id, 1);
  server.clock.setNow('2028-02-01T02:23Z');
  const zip = await startExport(await signIn(server, owner.email));

  await runJob(server, 'deleteExpiredEvents');

  expect(await readAccessLog(zip)).toHaveLength(5001);
});

it.each<[string, (owner: Owner, documentId: string) => Promise<unknown>]>([
  ['replaced', async (owner, id) => uploadFile(owner, id, await createTextPdf(['Renewed']))],
  ['deleted', (owner, id) => sendRequest(owner, 'DELETE', `/v1/documents/${id}`)],
])('holds a file that is %s during the download', async (_description, changeDocument) => {
  const owner = await createUser(server);
  const pdf = await createTextPdf(['First aid']);
  const { id } = await createDocument(owner, { title: 'First aid', pdf });
  const zip = await startExport(owner);

  await changeDocument(owner, id);
  await runDueJobs(server);

  expect(unzipSync(await buffer(zip))['documents/First aid.pdf']).toEqual(new Uint8Array(pdf));
});

it('holds an old file that is deleted before the orphan job runs during the download', async () => {
  const owner = await createUser(server);
  const pdf = await createTextPdf(['First aid']);
  const { id } = await createDocument(owner, { title: 'First aid', pdf });
  await utimes(getOriginalPath(owner, id), 0, 0);
  const zip = await startExport(owner);

  await sendRequest(owner, 'DELETE', `/v1/documents/${id}`);
  await runJob(server, 'deleteOrphanedFiles');

  expect(unzipSync(await buffer(zip))['documents/First aid.pdf']).toEqual(new Uint8Array(pdf));
});

it('retains files beyond an hour for a download that is still reading them', async () => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);
  const zip = await startExport(owner);
  await sendRequest(owner, 'DELETE', `/v1/documents/${id}`);
  server.clock.advanceBy({ minutes: 59 });
  await buffer(zip);

  server.clock.advanceBy({ minutes: 30 });
  await runDueJobs(server);

  expect(await listStoredFileNames(owner)).toContain('1.pdf');
});

it('lets the files of a deleted document be removed after an hour', async () => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);
  await requestExport(owner);
  await sendRequest(owner, 'DELETE', `/v1/documents/${id}`);
  await runDueJobs(server);

  server.clock.advanceBy({ hours: 1 });
  await runDueJobs(server);

  expect(await listStoredFileNames(owner)).toEqual([]);
});

it.each<[string, (filePath: string) => Promise<void>]>([
  ['modified', (filePath) => flipBitInFile(filePath, 100)],
  ['missing', (filePath) => rm(filePath)],
])('fails the download when a stored file is %s', async (_description, damageFile) => {
  const owner = await createUser(server);
  await damageFile(getOriginalPath(owner, (await createDocument(owner)).id));
  const headers = { authorization: `Bearer ${owner.accessToken}` };

  const download = fetch(`${origin}/v1/account/export`, { headers }).then((response) =>
    response.arrayBuffer(),
  );

  await expect(download).rejects.toThrow(TypeError);
});

it('refuses the 21st export in an hour', async () => {
  const owner = await createUser(server);
  await requestExport(owner);
  await setRateLimitCount(server, 'exportsPerUser', 20);

  expect(getOutcome(await requestExport(owner))).toBe('429 rate_limited');
});
