import type { VaultDocument } from '@vault/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  assertSuccess,
  createDocument,
  createUser,
  getSnapshot,
  requestCode,
  sendRequest,
  signIn,
  uploadFile,
} from '../../../test/factories';
import { runDueJobs, runJob } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { shareDocument, updateLink, withdrawLink } from '../../../test/recipient/share';
import { getOutcome } from '../../../test/responses';
import { listStoredFileNames } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';
import { listKeys } from '../../storage/file-store';
import { finishRestore } from './restore';

const server = await createTestServer();
const { database, fileStore } = server.dependencies;

function runFinishRestore(confirmedCount = 0) {
  return finishRestore(server.dependencies, { deletedUserIds: [], confirmedCount });
}

beforeEach(async () => {
  await database.deleteFrom('users').execute();
});

describe('a link', () => {
  it('is expired', async () => {
    const { owner } = await shareDocument(server);

    await runFinishRestore();

    const { links } = await getSnapshot(await signIn(server, owner.email));
    expect(links).toMatchObject([{ state: 'expired', lastDay: '2027-01-06' }]);
  });

  it('opens under the same URL after its owner extends it', async () => {
    const { owner, link, visitor } = await shareDocument(server);
    await runFinishRestore();

    await updateLink(await signIn(server, owner.email), link, { expiresAt: '2027-02-01' });

    expect((await visitor.openLink()).statusCode).toBe(200);
  });

  it('stays withdrawn', async () => {
    const { owner, link } = await shareDocument(server);
    await withdrawLink(owner, link);

    await runFinishRestore();

    const { links } = await getSnapshot(await signIn(server, owner.email));
    expect(links).toMatchObject([{ state: 'withdrawn' }]);
  });
});

it.each([
  ['password', '401 invalid_credentials'],
  ['code', '401 code_expired'],
] as const)('refuses a %s from the backup', async (name, expected) => {
  const [email, password] = ['mara@example.org', 'turbine ladder sunrise'];
  const reset = { email, password, code: await requestCode(server, email) };
  assertSuccess(await server.app.inject().post('/v1/auth/password-resets').body(reset));
  const credentials = { password, code: await requestCode(server, email) };

  await runFinishRestore();

  const body = { email, [name]: credentials[name] };
  expect(getOutcome(await server.app.inject().post('/v1/auth/sessions').body(body))).toBe(expected);
});

it('deletes an account that was deleted after the backup, also when it runs twice', async () => {
  const owner = await createUser(server);
  await createDocument(owner);
  const options = { deletedUserIds: [owner.userId], confirmedCount: 0 };

  await finishRestore(server.dependencies, options);
  await finishRestore(server.dependencies, options);
  await runDueJobs(server);

  expect((await signIn(server, owner.email)).userId).not.toBe(owner.userId);
  expect(await listStoredFileNames(owner)).toEqual([]);
});

it('deletes restored files of an account whose deletion was complete', async () => {
  const owner = await createUser(server);
  assertSuccess(await sendRequest(owner, 'DELETE', '/v1/account'));
  server.clock.advanceBy({ hours: 2 });
  await runDueJobs(server);
  await fileStore.writeFile(`${owner.userId}/document/1.pdf`, []);

  await runFinishRestore();
  await runJob(server, 'resumeAccountDeletions');
  await runDueJobs(server);

  expect(await listStoredFileNames(owner)).toEqual([]);
});

describe('file versions', () => {
  it('of a document that the backup lacks skip all that were possible before', async () => {
    await runFinishRestore();

    expect((await createDocument(await createUser(server))).fileVersion).toBe(32_094_000);
  });

  it('from after the backup survive a new upload and the restored deletion jobs', async () => {
    const { owner, document } = await shareDocument(server);
    const replacement = await uploadFile(
      owner,
      document.id,
      await createTextPdf(['In the backup']),
    );
    const newerName = `${replacement.json<VaultDocument>().fileVersion + 1}.pdf`;
    await fileStore.writeFile(`${owner.userId}/${document.id}/${newerName}`, []);
    server.clock.advanceBy({ hours: 1 });
    await runFinishRestore();

    await uploadFile(await signIn(server, owner.email), document.id, await createTextPdf(['New']));
    await runDueJobs(server);

    expect(new Set(await listStoredFileNames(owner))).toEqual(
      new Set([newerName, '32097600.pdf', '32097600.template']),
    );
  });
});

describe('a missing file', () => {
  async function shareDocumentWithout(extension: '.pdf' | '.template') {
    const pdf = await createTextPdf(['Certificate']);
    const share = await shareDocument(server, {}, { pdf });
    for (const key of await listKeys(fileStore, `${share.owner.userId}/`)) {
      if (key.endsWith(extension)) await fileStore.deleteFile(key);
    }
    return { ...share, pdf };
  }

  it('changes no document unless the operator confirms the count', async () => {
    const { owner, document } = await shareDocumentWithout('.pdf');

    await expect(runFinishRestore()).rejects.toThrow('--confirm 1');

    expect((await getSnapshot(await signIn(server, owner.email))).documents).toEqual([document]);
  });

  it('can be uploaded again with the same SHA-256', async () => {
    const share = await shareDocumentWithout('.pdf');
    await runFinishRestore(1);
    const owner = await signIn(server, share.owner.email);

    await uploadFile(owner, share.document.id, share.pdf);

    const response = await sendRequest(owner, 'GET', `/v1/documents/${share.document.id}/file`);
    expect(response.rawPayload).toEqual(share.pdf);
  });

  it('is built again if it is a template', async () => {
    const { owner, document } = await shareDocumentWithout('.template');

    await runFinishRestore();

    const url = `/v1/documents/${document.id}/redacted-file`;
    expect(getOutcome(await sendRequest(await signIn(server, owner.email), 'GET', url))).toBe(
      '200',
    );
  });
});
