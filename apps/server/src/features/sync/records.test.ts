import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDocumentWithoutFile,
  createPosition,
  createUser,
  getSnapshot,
  sendFakeReceipt,
  sendRequest,
  updateDocument,
  type Owner,
} from '../../../test/factories';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const { database } = server.dependencies;

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

function putPosition(fields: object = {}) {
  const body = { type: 'job', title: 'Electrician', startMonth: '2019-03', ...fields };
  return sendRequest(owner, 'PUT', `/v1/positions/${randomUUID()}`, body);
}

function putDocument(fields: object = {}, id: string = randomUUID()) {
  return sendRequest(owner, 'PUT', `/v1/documents/${id}`, {
    title: 'CV',
    category: 'cv',
    ...fields,
  });
}

function putCertType(code: string, validityMonths: number) {
  return sendRequest(owner, 'PUT', `/v1/cert-types/${code}`, { name: 'Own name', validityMonths });
}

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
    [{ timeZone: 'Europe/Bremen' }, 'timeZone: invalidTimeZone'],
    [{ birthDate: '1994-02-30' }, 'birthDate: invalidDate'],
    [{ headline: 'a\0b' }, 'headline: nullCharacter'],
  ])('refuses %j', async (patch, message) => {
    const response = await sendRequest(owner, 'PATCH', '/v1/profile', patch);

    expect(response.json()).toEqual({ code: 'invalid_request', message });
  });
});

describe('positions', () => {
  it('have no limit on the free tier', async () => {
    expect(await countOutcomes(50, () => putPosition())).toEqual({ 204: 50 });
  });

  it('are rate-limited', async () => {
    await putPosition();
    await setRateLimitCount(server, 'positionsPerUser', 2500);

    expect(getOutcome(await putPosition())).toBe('429 rate_limited');
  });

  it.each([{ title: ' ' }, { endMonth: '2019-02' }, { type: 'hobby' }])(
    'are not saved with %j',
    async (fields) => {
      expect(getOutcome(await putPosition(fields))).toBe('400 invalid_request');
      expect((await getSnapshot(owner)).positions).toEqual([]);
    },
  );

  it('keep concurrent patches of different fields', async () => {
    const { id } = await createPosition(owner);
    const patches = [{ title: 'Foreman' }, { note: 'Night shifts' }, { endMonth: '2022-06' }];

    await Promise.all(
      patches.map((patch) => sendRequest(owner, 'PATCH', `/v1/positions/${id}`, patch)),
    );

    expect((await getSnapshot(owner)).positions).toMatchObject([
      { title: 'Foreman', note: 'Night shifts', endMonth: '2022-06' },
    ]);
  });

  it('are validated after a patch is merged', async () => {
    const { id } = await createPosition(owner, { endMonth: '2022-06' });

    const response = await sendRequest(owner, 'PATCH', `/v1/positions/${id}`, {
      startMonth: '2022-07',
    });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: 'endMonth: endBeforeStart',
    });
  });

  it('unlink their documents when deleted', async () => {
    const { id } = await createPosition(owner);
    await putDocument({ positionId: id });

    await sendRequest(owner, 'DELETE', `/v1/positions/${id}`);

    expect(await getSnapshot(owner)).toMatchObject({
      positions: [],
      documents: [{ positionId: null }],
    });
  });
});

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

describe('documents', () => {
  it.each([
    [{ certType: 'first_aid' }, '2026-04-12'],
    [{ certType: 'own' }, '2024-10-12'],
    [{ certType: 'first_aid', validUntil: '2030-01-01' }, '2030-01-01'],
    [{ certType: 'first_aid', validUntil: null }, null],
    [{ certType: 'unknown' }, null],
  ])('issued on 2024-04-12 with %j are valid until %s', async (fields, validUntil) => {
    await putCertType('own', 6);

    await putDocument({ issueDate: '2024-04-12', ...fields });

    expect((await getSnapshot(owner)).documents).toMatchObject([{ validUntil }]);
  });

  it('stay private when their creation is repeated without an Idempotency-Key', async () => {
    const { id } = await createDocumentWithoutFile(owner);
    await updateDocument(owner, id, { isPrivate: true });

    await putDocument({}, id);

    expect((await getSnapshot(owner)).documents).toMatchObject([{ isPrivate: true }]);
  });

  it('are saved unlinked when their position does not exist', async () => {
    await putDocument({ positionId: randomUUID() });

    expect((await getSnapshot(owner)).documents).toMatchObject([{ positionId: null }]);
  });

  it('ignore fields that only the server sets', async () => {
    await putDocument({ userId: randomUUID(), fileKey: 'a/b/1.pdf', fileVersion: 1, sizeBytes: 1 });

    expect((await getSnapshot(owner)).documents).toMatchObject([
      { fileVersion: 0, sizeBytes: null },
    ]);
  });

  it.each(['..%2F..%2Fother', '1'])('cannot have the id %s', async (id) => {
    expect(getOutcome(await putDocument({}, id))).toBe('400 invalid_request');
  });
});

describe('the document limit', () => {
  it('admits 3 of 10 concurrent creations on the free tier', async () => {
    expect(await countOutcomes(10, () => putDocument())).toEqual({
      204: 3,
      '402 document_limit_reached': 7,
    });
  });

  it('admits a repetition of the third creation', async () => {
    await countOutcomes(2, () => putDocument());
    const { id } = await createDocumentWithoutFile(owner);

    expect(getOutcome(await putDocument({}, id))).toBe('204');
  });

  it('admits a new document after a deletion', async () => {
    await countOutcomes(2, () => putDocument());
    const { id } = await createDocumentWithoutFile(owner);
    await sendRequest(owner, 'DELETE', `/v1/documents/${id}`);

    expect(getOutcome(await putDocument())).toBe('204');
  });

  it('blocks only new documents after a downgrade', async () => {
    await sendFakeReceipt(owner, 'lifetime');
    await countOutcomes(5, () => putDocument());
    await sendFakeReceipt(owner, 'revoked');

    expect(getOutcome(await putDocument())).toBe('402 document_limit_reached');
    expect((await getSnapshot(owner)).documents).toHaveLength(5);
  });

  it('is 25,000 on the paid tier', async () => {
    await sendFakeReceipt(owner, 'lifetime');
    await sql`
      insert into "documents" ("id", "userId", "title", "isPrivate", "category",
        "reminderLeadDays", "redactions", "createdAt", "updatedAt")
      select gen_random_uuid(), ${owner.userId}, 'CV', false, 'cv', 30, '[]', now(), now()
      from generate_series(1, 24999)
    `.execute(database);

    expect(await countOutcomes(2, () => putDocument())).toEqual({
      204: 1,
      '422 account_limit_reached': 1,
    });
  });
});
