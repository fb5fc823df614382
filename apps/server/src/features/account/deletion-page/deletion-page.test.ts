import { expect, it } from 'vitest';
import { findCode } from '../../../../dev/fake-smtp-server';
import { assertSuccess, createEmail, createUser, requestCode } from '../../../../test/factories';
import { createVisitor } from '../../../../test/recipient/visitor';
import { createTestServer } from '../../../../test/test-server';
import { findUserByEmail } from '../../users/users.repository';

const server = await createTestServer();
const url = `${server.dependencies.config.PUBLIC_URL}/account/delete`;

function submitEmail(email: string) {
  return createVisitor(server, { url }).postForm('', { email });
}

function submitCode(email: string, code: string, headers?: Record<string, string>) {
  return createVisitor(server, { url }, headers).postForm('/confirm', { email, code });
}

async function requestDeletionCode(email: string): Promise<string> {
  assertSuccess(await submitEmail(email));
  return String(findCode(server.smtpServer.getMails(email)[0]));
}

async function hasAccount(email: string): Promise<boolean> {
  return (await findUserByEmail(server.dependencies.database, email)) !== undefined;
}

it.each([
  ['en-GB', '<h1>Delete your account</h1>'],
  ['de-AT', '<h1>Konto löschen</h1>'],
])('answers Accept-Language %s in that language', async (language, expectedHeading) => {
  const headers = { 'accept-language': language };

  const response = await server.app.inject({ url: '/account/delete', headers });

  expect(response.body).toContain(expectedHeading);
});

it('deletes the account with the mailed code', async () => {
  const { email } = await createUser(server);

  const response = await submitCode(email, await requestDeletionCode(email));

  expect(response.body).toContain('Your account has been deleted');
  expect(await hasAccount(email)).toBe(false);
});

it('accepts an address in upper case and a code with a space', async () => {
  const { email } = await createUser(server);
  const code = await requestDeletionCode(email);

  await submitCode(` ${email.toUpperCase()}`, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await hasAccount(email)).toBe(false);
});

it('answers alike for a known and an unknown address', async () => {
  const { email: knownEmail } = await createUser(server);
  const unknownEmail = createEmail();

  const [known, unknown] = [await submitEmail(knownEmail), await submitEmail(unknownEmail)];

  expect(known.body.replaceAll(knownEmail, '')).toBe(unknown.body.replaceAll(unknownEmail, ''));
});

it('tells the holder of an address that it has no account', async () => {
  const email = createEmail();

  const response = await submitCode(email, await requestDeletionCode(email));

  expect(response.body).toContain('There is no account with this address');
});

it('shows an invalid address again, as text, with its error', async () => {
  const { body } = await submitEmail('"><script>');

  expect(body).toContain('Enter an e-mail address such as name@example.com.');
  expect(body).toContain('value="&quot;>&lt;script>"');
});

it.each<[string, (code: string) => string]>([
  ['This code is not correct.', (code) => (code === '000000' ? '000001' : '000000')],
  ['The code has 6 digits.', (code) => code.slice(1)],
])('keeps the account and says "%s"', async (expectedError, mistypeCode) => {
  const { email } = await createUser(server);

  const response = await submitCode(email, mistypeCode(await requestDeletionCode(email)));

  expect(response.body).toContain(expectedError);
  expect(await hasAccount(email)).toBe(true);
});

it('asks for a new code after 10 minutes', async () => {
  const { email } = await createUser(server);
  const code = await requestDeletionCode(email);
  server.clock.advanceBy({ minutes: 10 });

  expect((await submitCode(email, code)).body).toContain('This code is no longer valid.');
});

it('keeps the account for a sign-in code', async () => {
  const { email } = await createUser(server);

  await submitCode(email, await requestCode(server, email));

  expect(await hasAccount(email)).toBe(true);
});

it('keeps the account for a cross-site post', async () => {
  const { email } = await createUser(server);

  await submitCode(email, await requestDeletionCode(email), { 'sec-fetch-site': 'cross-site' });

  expect(await hasAccount(email)).toBe(true);
});

it('starts again when the address of the confirmation is opened', async () => {
  const { headers } = await server.app.inject('/account/delete/confirm');

  expect(headers.location).toBe('/account/delete');
});
