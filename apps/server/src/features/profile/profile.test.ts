import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, getSnapshot, sendRequest, type Owner } from '../../../test/factories';
import { getOutcome } from '../../../test/responses';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

describe('the profile', () => {
  it('changes only the fields of a patch', async () => {
    await sendRequest(owner, 'PATCH', '/v1/profile', { birthDate: '1994-08-23', gender: 'Female' });

    await sendRequest(owner, 'PATCH', '/v1/profile', { gender: null });

    expect((await getSnapshot(owner)).profile).toMatchObject({
      birthDate: '1994-08-23',
      gender: null,
    });
  });

  it('ignores fields that only the server sets', async () => {
    const { profile } = await getSnapshot(owner);
    const patch = { tier: 'pro', plan: 'lifetime', id: randomUUID(), email: 'other@example.com' };

    expect(getOutcome(await sendRequest(owner, 'PATCH', '/v1/profile', patch))).toBe('204');
    expect((await getSnapshot(owner)).profile).toEqual(profile);
  });

  it.each([
    [{ timeZone: 'Europe/Bremen' }, 'timeZone: expected an IANA time zone such as Europe/Berlin'],
    [
      { birthDate: '23.08.1994' },
      'birthDate: expected an existing date from 1900 to 2199 as yyyy-mm-dd',
    ],
    [{ birthDate: '2094-08-23' }, 'birthDate: must not be in the future'],
    [{ headline: 'a\0b' }, 'headline: must not contain U+0000'],
  ])('refuses %j', async (patch, message) => {
    const response = await sendRequest(owner, 'PATCH', '/v1/profile', patch);

    expect(response.json()).toEqual({ code: 'invalid_request', message });
  });
});
