import { describe, expect, it, vi } from 'vitest';
import { createEmail, createUser, requestCode, signIn } from '../../../test/factories';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';
import { findUserByEmail } from '../users/users.repository';

const PASSWORD = 'turbine ladder sunrise';

const server = await createTestServer({ environment: { TRUSTED_PROXIES: '192.0.2.0/24' } });
const { database, mailer } = server.dependencies;

function postCode(email: string) {
  return server.app.inject().post('/v1/auth/codes').body({ email });
}

function postSession(credentials: object) {
  return server.app.inject().post('/v1/auth/sessions').body(credentials);
}

function postReset(reset: object) {
  return server.app.inject().post('/v1/auth/password-resets').body(reset);
}

async function setPassword(email: string, password: string) {
  return postReset({ email, password, code: await requestCode(server, email) });
}

function postWrongCodes(attemptCount: number, email: string, validCode: string) {
  const code = validCode === '000000' ? '000001' : '000000';
  return countOutcomes(attemptCount, () => postSession({ email, code }));
}

describe('requesting a code', () => {
  it('answers alike for a known and an unknown address', async () => {
    const owner = await createUser(server);

    const responses = [await postCode(owner.email), await postCode(createEmail())];

    expect(responses).toMatchObject([
      { statusCode: 202, body: '' },
      { statusCode: 202, body: '' },
    ]);
  });

  it('creates no account', async () => {
    const email = createEmail();

    await postCode(email);

    expect(await findUserByEmail(database, email)).toBeUndefined();
  });

  it.each([
    'mara@example.com\r\nBcc: eve@example.com',
    'mara@example.com\n',
    'a@example.com,b@example.com',
    'mara',
  ])('refuses the address %j', async (email) => {
    expect(getOutcome(await postCode(email))).toBe('400 invalid_request');
  });

  it.each([
    ['de-AT,en;q=0.5', 'Ihr Code für Career Vault'],
    ['fr', 'Your Career Vault code'],
  ])('writes the mail for Accept-Language %s', async (language, expectedSubject) => {
    const email = createEmail();

    await postCode(email).headers({ 'accept-language': language });

    expect(server.smtpServer.getMails(email)).toMatchObject([{ subject: expectedSubject }]);
  });

  it('reports a failure of the SMTP server', async () => {
    vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect(getOutcome(await postCode(createEmail()))).toBe('503 mail_unavailable');
  });
});

describe('signing in with a code', () => {
  it('reaches the same account whatever the letter case and spacing', async () => {
    const { email, userId } = await createUser(server);
    const code = await requestCode(server, email);

    const response = await postSession({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.json()).toMatchObject({ userId });
  });

  it('accepts a code once among 10 concurrent requests', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    expect(await countOutcomes(10, () => postSession({ email, code }))).toMatchObject({ 200: 1 });
  });

  it.each([
    [599, '200'],
    [600, '401 code_expired'],
  ])('after %i seconds answers %s', async (seconds, expected) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    server.clock.advanceBy({ seconds });

    expect(getOutcome(await postSession({ email, code }))).toBe(expected);
  });

  it.each([
    [4, '200'],
    [5, '401 code_expired'],
  ])('after %i wrong attempts answers the valid code with %s', async (attemptCount, expected) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await postWrongCodes(attemptCount, email, code);

    expect(getOutcome(await postSession({ email, code }))).toBe(expected);
  });

  it('evaluates 5 of 20 concurrent wrong codes', async () => {
    const email = createEmail();

    const outcomes = await postWrongCodes(20, email, await requestCode(server, email));

    expect(outcomes).toEqual({ '401 invalid_code': 5, '401 code_expired': 15 });
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode(server, createEmail());

    expect(getOutcome(await postSession({ email: createEmail(), code }))).toBe('401 code_expired');
  });
});

describe('passwords', () => {
  it.each([
    ['8 characters', 'k7#vq2!x'],
    ['128 characters', 'k7#v'.repeat(32)],
    ['128 characters outside the BMP', '🔧'.repeat(128)],
  ])('accepts %s', async (_name, password) => {
    const email = createEmail();
    await setPassword(email, password);

    expect(getOutcome(await postSession({ email, password }))).toBe('200');
  });

  it.each([
    ['7 characters', 'k7#vq2!', '400 invalid_request'],
    ['129 characters', 'x'.repeat(129), '400 invalid_request'],
    ['a common password', 'Password123', '400 password_too_common'],
  ])('refuses %s', async (_name, password, expected) => {
    expect(getOutcome(await setPassword(createEmail(), password))).toBe(expected);
  });

  it('keeps the code valid when the password is refused', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await postReset({ email, code, password: 'password' });

    expect(getOutcome(await postReset({ email, code, password: PASSWORD }))).toBe('200');
  });

  it.each([
    ['trim', ` ${PASSWORD} `, PASSWORD],
    ['lower-case', PASSWORD.toUpperCase(), PASSWORD],
    ['truncate', `${'x'.repeat(127)}a`, `${'x'.repeat(127)}b`],
  ])('does not %s a password', async (_name, storedPassword, password) => {
    const email = createEmail();
    await setPassword(email, storedPassword);

    expect(getOutcome(await postSession({ email, password }))).toBe('401 invalid_credentials');
    expect(getOutcome(await postSession({ email, password: storedPassword }))).toBe('200');
  });

  it('stores an argon2id hash', async () => {
    const email = createEmail();
    await setPassword(email, PASSWORD);

    const user = await findUserByEmail(database, email);

    expect(user?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('answers alike for a wrong password, an account without one and no account', async () => {
    const emailWithPassword = createEmail();
    await setPassword(emailWithPassword, PASSWORD);
    const emails = [emailWithPassword, (await createUser(server)).email, createEmail()];

    const responses = await Promise.all(
      emails.map((email) => postSession({ email, password: 'wrong password' })),
    );

    expect(new Set(responses.map(({ body }) => body))).toEqual(
      new Set(['{"code":"invalid_credentials","message":"email and password do not match"}']),
    );
  });

  it('sets no password without a valid code', async () => {
    const email = createEmail();
    await postReset({ email, code: '123456', password: PASSWORD });
    await signIn(server, email);

    expect(getOutcome(await postSession({ email, password: PASSWORD }))).toBe(
      '401 invalid_credentials',
    );
  });
});

describe('rate limits', () => {
  it('mails 10 codes to one address', async () => {
    const email = createEmail();

    const outcomes = await countOutcomes(12, () => postCode(email));

    expect(outcomes).toEqual({ 202: 10, '429 rate_limited': 2 });
    expect(server.smtpServer.getMails(email)).toHaveLength(10);
  });

  it('sends Retry-After', async () => {
    const { email } = await createUser(server);
    await setRateLimitCount(server, 'codesPerEmail', 10);

    const { headers } = await postCode(email);

    expect(Number(headers['retry-after'])).toBeCloseTo(3600, -2);
  });

  it('allows password sign-in after the limit on code requests', async () => {
    const email = createEmail();
    await setPassword(email, PASSWORD);
    await countOutcomes(10, () => postCode(email));

    expect(getOutcome(await postSession({ email, password: PASSWORD }))).toBe('200');
  });

  it('counts wrong codes across the codes of one address', async () => {
    const email = createEmail();
    for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
      await postWrongCodes(5, email, await requestCode(server, email));
    }

    const response = await postSession({ email, code: await requestCode(server, email) });

    expect(getOutcome(response)).toBe('429 rate_limited');
  });

  it('evaluates 10 of 12 concurrent wrong passwords', async () => {
    const email = createEmail();

    const outcomes = await countOutcomes(12, () => postSession({ email, password: 'wrong' }));

    expect(outcomes).toEqual({ '401 invalid_credentials': 10, '429 rate_limited': 2 });
  });

  it('limits sign-ins per IP address', async () => {
    await createUser(server);
    await setRateLimitCount(server, 'signInsPerIp', 400);

    expect(getOutcome(await postSession({ email: createEmail(), password: PASSWORD }))).toBe(
      '429 rate_limited',
    );
  });

  it.each([
    ['counts X-Forwarded-For from a trusted proxy', '192.0.2.1', '202'],
    ['ignores X-Forwarded-For from another peer', '198.51.100.1', '429 rate_limited'],
  ])('%s', async (_name, remoteAddress, expected) => {
    function postForwardedCode(clientAddress: string) {
      const headers = { 'x-forwarded-for': clientAddress };
      const body = { email: createEmail() };
      return server.app.inject({
        method: 'POST',
        url: '/v1/auth/codes',
        remoteAddress,
        headers,
        body,
      });
    }
    await postForwardedCode('203.0.113.1');
    await setRateLimitCount(server, 'codesPerIp', 200);

    expect(getOutcome(await postForwardedCode('203.0.113.2'))).toBe(expected);
  });
});
