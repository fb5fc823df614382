import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, getSnapshot, sendRequest, type Owner } from '../../../test/factories';
import { getOutcome } from '../../../test/responses';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const { database } = server.dependencies;

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

function putCertType(code: string, validityMonths: number) {
  return sendRequest(owner, 'PUT', `/v1/cert-types/${code}`, { name: 'Own name', validityMonths });
}

describe('certificate types', () => {
  it('keep the name of a default type whose period is changed', async () => {
    await putCertType('first_aid', 12);

    expect((await getSnapshot(owner)).certTypes).toContainEqual({
      code: 'first_aid',
      name: 'First aid',
      validityMonths: 12,
    });
  });

  it.each(['first_aid', 'own'])('return to the defaults when %s is deleted', async (code) => {
    const { certTypes } = await getSnapshot(owner);
    await putCertType(code, 12);

    await sendRequest(owner, 'DELETE', `/v1/cert-types/${code}`);

    expect((await getSnapshot(owner)).certTypes).toEqual(certTypes);
  });

  it('stay when another account deletes its type with the same code', async () => {
    await putCertType('own', 12);

    await sendRequest(await createUser(server), 'DELETE', '/v1/cert-types/own');

    expect((await getSnapshot(owner)).certTypes.at(-1)).toMatchObject({ code: 'own' });
  });

  it.each([
    ['new', '422 account_limit_reached'],
    ['own-0', '204'],
  ])('at 500 answer the code %s with %s', async (code, expected) => {
    const rows = Array.from({ length: 475 }, (_, index) => ({
      userId: owner.userId,
      code: `own-${index}`,
      name: 'Own',
      validityMonths: 1,
    }));
    await database.insertInto('certTypes').values(rows).execute();

    expect(getOutcome(await putCertType(code, 12))).toBe(expected);
  });
});
