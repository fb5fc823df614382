import { expect, it, vi } from 'vitest';
import {
  assertSuccess,
  createDocument,
  createEmail,
  createLink,
  createUser,
  requestCode,
  sendRequest,
  signIn,
  type Owner,
} from '../../../test/factories';
import { runDueJobs, runJob } from '../../../test/jobs';
import { getOutcome } from '../../../test/responses';
import { listStoredFileNames } from '../../../test/stored-data';
import { createTestServer, TEST_START_TIME } from '../../../test/test-server';

const server = await createTestServer();

function deleteAccount(owner: Owner) {
  return sendRequest(owner, 'DELETE', '/v1/account');
}

function refreshSession({ refreshToken }: Owner) {
  return server.app.inject().post('/v1/auth/refresh').body({ refreshToken, requestId: '1' });
}

async function runJobsAfterOneHour(): Promise<void> {
  server.clock.advanceBy({ hours: 1 });
  await runJob(server, 'resumeAccountDeletions');
  await runDueJobs(server);
}

function findDeletionRecord({ userId }: Owner) {
  return server.dependencies.database
    .selectFrom('accountDeletions')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

it('refuses the access token of another phone at once', async () => {
  const owner = await createUser(server);

  await deleteAccount(await signIn(server, owner.email));

  expect(getOutcome(await sendRequest(owner, 'GET', '/v1/snapshot'))).toBe('401 unauthorized');
});

it('refuses the refresh token at once', async () => {
  const owner = await createUser(server);

  await deleteAccount(owner);

  expect(getOutcome(await refreshSession(owner))).toBe('401 unauthorized');
});

it('stops serving a link and its cached page image at once', async () => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);
  const link = await createLink(owner, { documentIds: [id] });
  const imageUrl = `${link.url}/documents/${id}/pages/1`;
  assertSuccess(await server.app.inject(imageUrl));

  await deleteAccount(owner);

  expect((await server.app.inject(link.url)).statusCode).toBe(404);
  expect((await server.app.inject(imageUrl)).statusCode).toBe(404);
});

it.each([
  [600, '204'],
  [601, '403 recent_sign_in_required'],
])('answers %i seconds after the sign-in with %s', async (seconds, expectedOutcome) => {
  const owner = await createUser(server);
  server.clock.advanceBy({ seconds });

  expect(getOutcome(await deleteAccount(owner))).toBe(expectedOutcome);
});

it('does not count a refresh as a sign-in', async () => {
  const owner = await createUser(server);
  server.clock.advanceBy({ hours: 1 });
  const { accessToken } = (await refreshSession(owner)).json<{ accessToken: string }>();

  const response = await deleteAccount({ ...owner, accessToken });

  expect(getOutcome(response)).toBe('403 recent_sign_in_required');
});

it("keeps another account's files", async () => {
  const other = await createUser(server);
  const { id } = await createDocument(other);

  await deleteAccount(await createUser(server));
  await runDueJobs(server);

  expect(getOutcome(await sendRequest(other, 'GET', `/v1/documents/${id}/file`))).toBe('200');
});

it("keeps another address's one-time code", async () => {
  const email = createEmail();
  const code = await requestCode(server, email);

  assertSuccess(await deleteAccount(await createUser(server)));

  const response = await server.app.inject().post('/v1/auth/sessions').body({ email, code });
  expect(getOutcome(response)).toBe('200');
});

it('deletes a file that a request in progress wrote after the first job', async () => {
  const owner = await createUser(server);
  await deleteAccount(owner);
  await runDueJobs(server);
  await server.dependencies.fileStore.writeFile(`${owner.userId}/late/1.pdf`, [Buffer.alloc(1)]);

  await runJobsAfterOneHour();

  expect(await listStoredFileNames(owner)).toEqual([]);
});

it('leaves the deletion incomplete while storage fails', async () => {
  const owner = await createUser(server);
  await deleteAccount(owner);
  vi.spyOn(server.dependencies.fileStore, 'deletePrefix').mockRejectedValueOnce(new Error('EIO'));

  await expect(runJobsAfterOneHour()).rejects.toThrow('EIO');

  expect(await findDeletionRecord(owner)).toMatchObject({ isComplete: false });
});

it('keeps a record with the user id and the time', async () => {
  const owner = await createUser(server);

  await deleteAccount(owner);
  await runJobsAfterOneHour();

  expect(await findDeletionRecord(owner)).toEqual({
    userId: owner.userId,
    deletedAt: TEST_START_TIME,
    isComplete: true,
  });
});

it('logs the user id and the time', async () => {
  const owner = await createUser(server);

  await deleteAccount(owner);

  expect(server.logLines.join('')).toContain(
    `"userId":"${owner.userId}","deletedAt":"${TEST_START_TIME}","msg":"Account deleted"`,
  );
});
