import { randomUUID } from 'node:crypto';
import type { SessionTokens } from '@vault/domain';
import { describe, expect, it } from 'vitest';
import {
  assertSuccess,
  createEmail,
  createUser,
  requestCode,
  sendRequest,
} from '../../../test/factories';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

describe.each([
  { url: '/v1/auth/sessions', fields: {} },
  { url: '/v1/auth/password-resets', fields: { password: 'turbine ladder sunrise' } },
])('previousUserId in $url', ({ url, fields }) => {
  async function requestUserId(email: string, previousUserId: string): Promise<string> {
    const body = { ...fields, email, previousUserId, code: await requestCode(server, email) };
    const response = await server.app.inject().post(url).body(body);
    return assertSuccess(response).json<SessionTokens>().userId;
  }

  it('becomes the id of a new account when the database does not know it', async () => {
    const lostUserId = randomUUID();

    expect(await requestUserId(createEmail(), lostUserId)).toBe(lostUserId);
  });

  it('is ignored when the address has an account', async () => {
    const { email, userId } = await createUser(server);

    expect(await requestUserId(email, randomUUID())).toBe(userId);
  });

  it('is ignored when it belongs to another account', async () => {
    const { userId } = await createUser(server);

    expect(await requestUserId(createEmail(), userId)).not.toBe(userId);
  });

  it('is ignored when its account was deleted', async () => {
    const owner = await createUser(server);
    assertSuccess(await sendRequest(owner, 'DELETE', '/v1/account'));

    expect(await requestUserId(owner.email, owner.userId)).not.toBe(owner.userId);
  });
});
