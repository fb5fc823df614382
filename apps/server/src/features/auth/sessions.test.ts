import type { SessionTokens } from '@vault/domain';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import {
  assertSuccess,
  createUser,
  getSnapshot,
  requestCode,
  sendRequest,
  signIn,
  type Owner,
} from '../../../test/factories';
import { getOutcome } from '../../../test/responses';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

async function getAccessOutcome(owner: Owner): Promise<string> {
  return getOutcome(await sendRequest(owner, 'GET', '/v1/snapshot'));
}

function postRefresh({ refreshToken }: Owner, requestId: string) {
  return server.app.inject().post('/v1/auth/refresh').body({ refreshToken, requestId });
}

async function refreshTokens(owner: Owner, requestId: string): Promise<Owner> {
  return { ...owner, ...assertSuccess(await postRefresh(owner, requestId)).json<SessionTokens>() };
}

function extendExpiry(token: string): string {
  const payload = Buffer.from(JSON.stringify({ ...decodeJwt(token), exp: 4_000_000_000 }));
  return token.replace(/\..+\./, `.${payload.toString('base64url')}.`);
}

function removeSignature(token: string): string {
  return new UnsecuredJWT(decodeJwt(token)).encode();
}

function signWithOtherKey(token: string): Promise<string> {
  return new SignJWT(decodeJwt(token)).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));
}

describe('access tokens', () => {
  it.each([
    [899, '200'],
    [900, '401 unauthorized'],
  ])('after %i seconds give %s', async (seconds, expected) => {
    const owner = await createUser(server);
    server.clock.advanceBy({ seconds });

    expect(await getAccessOutcome(owner)).toBe(expected);
  });

  it.each([
    ['an altered payload', extendExpiry],
    ['alg none', removeSignature],
    ['the signature of another key', signWithOtherKey],
  ])('are refused with %s', async (_name, alterToken) => {
    const owner = await createUser(server);
    const accessToken = await alterToken(owner.accessToken);

    expect(await getAccessOutcome({ ...owner, accessToken })).toBe('401 unauthorized');
  });

  it('are accepted after more than one space', async () => {
    const owner = await createUser(server);

    expect(await getAccessOutcome({ ...owner, accessToken: ` ${owner.accessToken}` })).toBe('200');
  });

  it('cannot be replaced by the refresh token', async () => {
    const owner = await createUser(server);

    expect(await getAccessOutcome({ ...owner, accessToken: owner.refreshToken })).toBe(
      '401 unauthorized',
    );
  });
});

describe('refreshing', () => {
  it('gives a valid access token and another refresh token', async () => {
    const owner = await createUser(server);
    server.clock.advanceBy({ hours: 1 });

    const refreshed = await refreshTokens(owner, 'first');

    expect(await getAccessOutcome(refreshed)).toBe('200');
    expect(refreshed.refreshToken).not.toBe(owner.refreshToken);
  });

  it('repeats a lost reply 2 hours later', async () => {
    const owner = await createUser(server);
    const lostReply = await refreshTokens(owner, 'first');
    server.clock.advanceBy({ hours: 2 });

    const repeatedReply = await refreshTokens(owner, 'first');

    expect(repeatedReply.refreshToken).toBe(lostReply.refreshToken);
    expect(await getAccessOutcome(repeatedReply)).toBe('200');
  });

  it('gives 10 concurrent duplicates the same successor', async () => {
    const owner = await createUser(server);

    const replies = await Promise.all(
      Array.from({ length: 10 }, () => refreshTokens(owner, 'first')),
    );

    expect(new Set(replies.map(({ refreshToken }) => refreshToken)).size).toBe(1);
  });

  it('refuses a delayed duplicate after the successor is used, and keeps the session', async () => {
    const owner = await createUser(server);
    const latest = await refreshTokens(await refreshTokens(owner, 'first'), 'second');

    const response = await postRefresh(owner, 'first');

    expect(getOutcome(response)).toBe('401 unauthorized');
    expect(await getAccessOutcome(latest)).toBe('200');
  });

  it('revokes only that session when a used token arrives with another requestId', async () => {
    const owner = await createUser(server);
    const otherPhone = await signIn(server, owner.email);
    const refreshed = await refreshTokens(owner, 'first');

    const response = await postRefresh(owner, 'other');

    expect(getOutcome(response)).toBe('401 unauthorized');
    expect(await getAccessOutcome(refreshed)).toBe('401 unauthorized');
    expect(await getAccessOutcome(otherPhone)).toBe('200');
  });

  it.each([
    [179, '200'],
    [180, '401 unauthorized'],
  ])('%i days after the previous refresh answers %s', async (days, expected) => {
    const owner = await createUser(server);
    server.clock.advanceBy({ days: 100 });
    const refreshed = await refreshTokens(owner, 'first');
    server.clock.advanceBy({ days });

    expect(getOutcome(await postRefresh(refreshed, 'second'))).toBe(expected);
  });
});

describe('a password reset', () => {
  async function resetPassword(owner: Owner, password: string): Promise<Owner> {
    const reset = { email: owner.email, password, code: await requestCode(server, owner.email) };
    const response = await server.app.inject().post('/v1/auth/password-resets').body(reset);
    return { ...owner, ...assertSuccess(response).json<SessionTokens>() };
  }

  it('signs in to the existing account', async () => {
    const owner = await createUser(server);

    const { profile } = await getSnapshot(await resetPassword(owner, 'new passphrase'));

    expect(profile).toMatchObject({ id: owner.userId, hasPassword: true });
  });

  it('ends the other sessions', async () => {
    const owner = await createUser(server);

    await resetPassword(owner, 'new passphrase');

    expect(await getAccessOutcome(owner)).toBe('401 unauthorized');
  });

  it('invalidates the previous password', async () => {
    const owner = await resetPassword(await createUser(server), 'old passphrase');
    await resetPassword(owner, 'new passphrase');

    const credentials = { email: owner.email, password: 'old passphrase' };
    const response = await server.app.inject().post('/v1/auth/sessions').body(credentials);

    expect(getOutcome(response)).toBe('401 invalid_credentials');
  });
});

describe('signing out', () => {
  it.each([
    ['current', '401 unauthorized', '200'],
    ['others', '200', '401 unauthorized'],
  ])('ends the sessions "%s" at once', async (scope, expectedOwn, expectedOther) => {
    const owner = await createUser(server);
    const otherPhone = await signIn(server, owner.email);

    await sendRequest(owner, 'DELETE', `/v1/auth/sessions/${scope}`);

    expect(await getAccessOutcome(owner)).toBe(expectedOwn);
    expect(await getAccessOutcome(otherPhone)).toBe(expectedOther);
  });

  it('invalidates the refresh token', async () => {
    const owner = await createUser(server);

    await sendRequest(owner, 'DELETE', '/v1/auth/sessions/current');

    expect(getOutcome(await postRefresh(owner, 'first'))).toBe('401 unauthorized');
  });

  it('leaves other accounts signed in', async () => {
    const otherOwner = await createUser(server);

    await sendRequest(await createUser(server), 'DELETE', '/v1/auth/sessions/others');

    expect(await getAccessOutcome(otherOwner)).toBe('200');
  });
});
