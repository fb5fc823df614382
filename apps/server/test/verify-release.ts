// Usage: tsx verify-release.ts RELEASE_DIRECTORY
// Runs `npm start` there, then signs in, uploads, shares, views, downloads and withdraws.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import type { Link, SessionTokens } from '@vault/domain';
import { createDatabaseIfMissing, dropDatabase } from '../dev/database';
import { DEV_ENVIRONMENT } from '../dev/dev-options';
import { findCode, startFakeSmtpServer } from '../dev/fake-smtp-server';
import { createTextPdf } from './pdf/create-pdf';
import { extractPageTexts } from './pdf/read-pdf';
import { callApi } from './recipient/http-owner';
import { findFreePort, waitUntilHealthy } from './spawn-server';
import { createTemporaryDatabaseUrl } from './temporary-storage';

const releaseDirectory = process.argv[2];
assert.ok(releaseDirectory, 'RELEASE_DIRECTORY is required');
const port = await findFreePort();
const url = `http://127.0.0.1:${port}`;
const smtpServer = await startFakeSmtpServer();
const databaseUrl = createTemporaryDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);

async function signIn(email: string): Promise<string> {
  await callApi('', 'POST', `${url}/v1/auth/codes`, { email });
  const code = findCode(smtpServer.getMails(email)[0]);
  const response = await callApi('', 'POST', `${url}/v1/auth/sessions`, { email, code });
  return ((await response.json()) as SessionTokens).accessToken;
}

async function verifySharing(): Promise<void> {
  const sendRequest = callApi.bind(null, await signIn('mara@example.org'));
  const [id, pdf] = [randomUUID(), await createTextPdf(['Forklift licence'])];
  const documentUrl = `${url}/v1/documents/${id}`;
  await sendRequest('PUT', documentUrl, { title: 'Licence', category: 'certificate' });
  const ticket = await sendRequest('POST', `${documentUrl}/upload-tickets`, {
    sizeBytes: pdf.length,
  });
  await sendRequest('PUT', ((await ticket.json()) as { uploadUrl: string }).uploadUrl, pdf);
  const created = await sendRequest('POST', `${url}/v1/links`, {
    label: 'Nordwerk',
    documentIds: [id],
  });
  const link = (await created.json()) as Link;

  assert.match(await (await fetch(link.url)).text(), /Licence/);
  const image = await fetch(`${link.url}/documents/${id}/pages/1`);
  assert.equal((await image.blob()).type, 'image/jpeg');
  const download = await (await fetch(`${link.url}/download`)).arrayBuffer();
  assert.match((await extractPageTexts(Buffer.from(download))).join(), /Forklift licence/);

  await sendRequest('POST', `${url}/v1/links/${link.id}/withdraw`, {});
  assert.equal((await fetch(`${link.url}/download`)).status, 404);
}

const npmProcess = spawn('npm', ['start'], {
  cwd: releaseDirectory,
  // Its own process group, so that one signal reaches npm and the server.
  detached: true,
  stdio: ['ignore', 'pipe', 'inherit'],
  env: {
    ...process.env,
    ...DEV_ENVIRONMENT,
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: path.resolve(releaseDirectory, 'files'),
    SMTP_URL: smtpServer.url,
    LOG_LEVEL: 'warn',
  },
});
npmProcess.stdout.pipe(process.stdout);
const close = once(npmProcess, 'close');

try {
  await waitUntilHealthy(url, npmProcess);
  await verifySharing();
  console.log(`The release in ${releaseDirectory} shares a document and withdraws its link.`);
} finally {
  if (npmProcess.pid && npmProcess.exitCode === null) process.kill(-npmProcess.pid, 'SIGTERM');
  await Promise.all([close, smtpServer.close()]);
  await dropDatabase(databaseUrl);
}
