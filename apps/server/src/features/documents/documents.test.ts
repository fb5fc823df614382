import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDocument,
  createDocumentWithoutFile,
  createUser,
  getSnapshot,
  sendFakeReceipt,
  sendRequest,
  updateDocument,
  type Owner,
} from '../../../test/factories';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const { database } = server.dependencies;

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

function putDocument(fields: object = {}, id: string = randomUUID()) {
  return sendRequest(owner, 'PUT', `/v1/documents/${id}`, {
    title: 'CV',
    category: 'cv',
    ...fields,
  });
}

describe('documents', () => {
  it.each([
    [{ certType: 'first_aid' }, '2026-04-12'],
    [{ certType: 'own' }, '2024-10-12'],
    [{ certType: 'first_aid', validUntil: '2030-01-01' }, '2030-01-01'],
    [{ certType: 'first_aid', validUntil: null }, null],
    [{ certType: 'unknown' }, null],
  ])('issued on 2024-04-12 with %j are valid until %s', async (fields, validUntil) => {
    await sendRequest(owner, 'PUT', '/v1/cert-types/own', { name: 'Own', validityMonths: 6 });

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

  it('cannot have a box beyond their last page', async () => {
    const { id } = await createDocument(owner);
    const redactions = [{ pageIndex: 1, left: 0, top: 0, width: 1, height: 1 }];

    const response = await sendRequest(owner, 'PATCH', `/v1/documents/${id}`, { redactions });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: 'redactions: pageIndex 1 must be less than pageCount 1',
    });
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
