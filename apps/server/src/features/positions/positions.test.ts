import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDocumentWithoutFile,
  createPosition,
  createUser,
  getSnapshot,
  sendRequest,
  type Owner,
} from '../../../test/factories';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

let owner: Owner;
beforeEach(async () => {
  owner = await createUser(server);
});

function putPosition(fields: object = {}) {
  const body = { type: 'job', title: 'Electrician', startMonth: '2019-03', ...fields };
  return sendRequest(owner, 'PUT', `/v1/positions/${randomUUID()}`, body);
}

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
      message: 'endMonth: must not precede startMonth',
    });
  });

  it('unlink their documents when deleted', async () => {
    const { id } = await createPosition(owner);
    await createDocumentWithoutFile(owner, { positionId: id });

    await sendRequest(owner, 'DELETE', `/v1/positions/${id}`);

    expect(await getSnapshot(owner)).toMatchObject({
      positions: [],
      documents: [{ positionId: null }],
    });
  });
});
