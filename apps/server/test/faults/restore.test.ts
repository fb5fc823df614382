import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/dev-options';
import type { Environment } from '../../src/config';
import { listKeys } from '../../src/storage/file-store';
import {
  assertSuccess,
  createDocument,
  getSnapshot,
  sendRequest,
  signIn,
  uploadFile,
  type Owner,
} from '../factories';
import { runDueJobs } from '../jobs';
import { createScanPdf, createTextPdf } from '../pdf/create-pdf';
import { shareDocument, withdrawLink } from '../recipient/share';
import { createVisitor } from '../recipient/visitor';
import { getOutcome } from '../responses';
import { dumpDatabase } from '../stored-data';
import { createTestServer } from '../test-server';
import { BUILD_DIRECTORY } from './global-setup';

const manual = await readFile(new URL('../../../../docs/operations.md', import.meta.url), 'utf8');
const backupDirectory = await mkdtemp(path.join(tmpdir(), 'career-vault-test-'));
const logPath = path.join(backupDirectory, 'server.log');
afterAll(() => rm(backupDirectory, { recursive: true }));

/** Runs the first shell block under `heading` in docs/operations.md. */
async function runDocumentedCommands(heading: string, settings: Environment): Promise<void> {
  const script = manual.split(`## ${heading}\n`)[1]?.match(/```sh\n(.*?)```/s)?.[1];
  if (!script) throw new Error(`docs/operations.md has no commands under ${heading}`);
  const variables = { BACKUP: backupDirectory, SERVER_LOG: logPath, S3_ENDPOINT: '' };
  await promisify(execFile)('bash', ['-euc', script], {
    cwd: BUILD_DIRECTORY,
    env: { ...process.env, ...DEV_ENVIRONMENT, ...settings, ...variables },
  });
}

async function readAllDocuments(owner: Owner) {
  const { documents } = await getSnapshot(owner);
  return Promise.all(
    documents.map(async (document) => {
      const response = await sendRequest(owner, 'GET', `/v1/documents/${document.id}/file`);
      return { ...document, original: assertSuccess(response).rawPayload.toString('base64') };
    }),
  );
}

// admin.js reads the system clock.
const now = new Date().toISOString();
const source = await createTestServer();
source.clock.setNow(now);
const share = await shareDocument(source);
const deletedShare = await shareDocument(source);
const scan = await createScanPdf({ pageCount: 3, sizeBytes: 2_000_000, seed: 1 });
await createDocument(share.owner, { pdf: scan, isPrivate: true });
assertSuccess(await uploadFile(share.owner, share.document.id, await createTextPdf(['Version 2'])));
const documentsAtBackup = await readAllDocuments(share.owner);
const snapshotAtBackup = await getSnapshot(share.owner);

await runDocumentedCommands('Backup', source.environment);

await withdrawLink(share.owner, share.link);
assertSuccess(await sendRequest(deletedShare.owner, 'DELETE', '/v1/account'));
await writeFile(logPath, source.logLines.join(''));

const restored = await createTestServer({
  environment: { PUBLIC_URL: source.dependencies.config.PUBLIC_URL },
  prepareData: (environment) => runDocumentedCommands('Restore', environment),
});
restored.clock.setNow(now);
beforeEach(() => restored.clock.setNow(now));
await runDueJobs(restored);
const owner = await signIn(restored, share.owner.email);

it('has every document and original of the backup', async () => {
  expect(documentsAtBackup).toHaveLength(2);
  expect(await readAllDocuments(owner)).toEqual(documentsAtBackup);
});

it('has a new databaseEpoch', async () => {
  expect((await getSnapshot(owner)).databaseEpoch).not.toBe(snapshotAtBackup.databaseEpoch);
});

it('does not serve a link that was withdrawn after the backup', async () => {
  const response = await createVisitor(restored, share.link).sendRequest(share.downloadPath);

  expect(response.statusCode).toBe(404);
});

it('refuses a session from before the backup', async () => {
  const response = await sendRequest({ ...share.owner, server: restored }, 'GET', '/v1/snapshot');

  expect(getOutcome(response)).toBe('401 unauthorized');
});

it('has no row or file of an account that was deleted after the backup', async () => {
  const { email, userId } = deletedShare.owner;

  expect(await dumpDatabase(restored)).not.toContain(email);
  expect(await listKeys(restored.dependencies.fileStore, `${userId}/`)).toEqual([]);
});
