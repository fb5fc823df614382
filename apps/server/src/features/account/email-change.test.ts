import { expect, it } from 'vitest';
import { findCode } from '../../../dev/fake-smtp-server';
import {
  assertSuccess,
  createEmail,
  createUser,
  getSnapshot,
  requestCode,
  sendRequest,
  signIn,
  type Owner,
} from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

async function requestEmailCode(owner: Owner, email: string): Promise<string | undefined> {
  assertSuccess(await sendRequest(owner, 'POST', '/v1/account/email-codes', { email }));
  return findCode(server.smtpServer.getMails(email)[0]);
}

async function changeEmail(owner: Owner, email: string) {
  const code = await requestEmailCode(owner, email);
  return sendRequest(owner, 'PUT', '/v1/account/email', { email, code });
}

it('shows the new address in the profile', async () => {
  const owner = await createUser(server);

  const response = await changeEmail(owner, 'profile@example.com');

  expect(response.statusCode).toBe(204);
  expect((await getSnapshot(owner)).profile.email).toBe('profile@example.com');
});

it('signs in to the same account with the new address', async () => {
  const owner = await createUser(server);
  const email = createEmail();
  await changeEmail(owner, email);

  expect((await signIn(server, email)).userId).toBe(owner.userId);
});

it('no longer opens the account with the previous address', async () => {
  const owner = await createUser(server);
  await changeEmail(owner, createEmail());

  expect((await signIn(server, owner.email)).userId).not.toBe(owner.userId);
});

it('notifies the previous address', async () => {
  const owner = await createUser(server);
  await changeEmail(owner, 'notified@example.com');

  await runDueJobs(server);

  const [mail] = server.smtpServer.getMails(owner.email);
  expect(mail?.subject).toBe('Your Career Vault e-mail address was changed');
  expect(mail?.text).toContain('notified@example.com');
});

it('accepts an address and a code with other letter case and stray spaces', async () => {
  const owner = await createUser(server);
  const code = await requestEmailCode(owner, 'spaces@example.com');

  const body = { email: ' Spaces@Example.com ', code: ` ${String(code)} ` };
  await sendRequest(owner, 'PUT', '/v1/account/email', body);

  expect((await getSnapshot(owner)).profile.email).toBe('spaces@example.com');
});

it('answers a code request for the address of another account with 202', async () => {
  const owner = await createUser(server);
  const { email } = await createUser(server);

  const response = await sendRequest(owner, 'POST', '/v1/account/email-codes', { email });

  expect(response.statusCode).toBe(202);
});

it('refuses the address of another account', async () => {
  const owner = await createUser(server);
  const { email } = await createUser(server);

  const response = await changeEmail(owner, email);

  expect(response.json()).toMatchObject({ code: 'email_in_use' });
});

it('refuses a sign-in code', async () => {
  const owner = await createUser(server);
  const email = createEmail();
  const code = await requestCode(server, email);

  const response = await sendRequest(owner, 'PUT', '/v1/account/email', { email, code });

  expect(response.json()).toMatchObject({ code: 'code_expired' });
});

it('refuses a code request more than 10 minutes after the sign-in', async () => {
  const owner = await createUser(server);
  server.clock.advanceBy({ minutes: 10, seconds: 1 });

  const body = { email: createEmail() };
  const response = await sendRequest(owner, 'POST', '/v1/account/email-codes', body);

  expect(response.json()).toMatchObject({ code: 'recent_sign_in_required' });
});

it('refuses a valid code more than 10 minutes after the sign-in', async () => {
  const owner = await createUser(server);
  const email = createEmail();
  server.clock.advanceBy({ minutes: 10 });
  const code = await requestEmailCode(owner, email);
  server.clock.advanceBy({ seconds: 1 });

  const response = await sendRequest(owner, 'PUT', '/v1/account/email', { email, code });

  expect(response.json()).toMatchObject({ code: 'recent_sign_in_required' });
});
