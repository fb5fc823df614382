import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDocumentWithoutFile,
  createUser,
  requestCode,
  requestUploadUrl,
  sendRequest,
} from '../../../test/factories';
import { runJob } from '../../../test/jobs';
import { shareDocument, withdrawLink } from '../../../test/recipient/share';
import { createTestServer } from '../../../test/test-server';
import type { Tables } from '../../database/database';

const server = await createTestServer();
const { database } = server.dependencies;

async function countRows(table: keyof Tables): Promise<number> {
  return (await sql`select from ${sql.table(table)}`.execute(database)).rows.length;
}

beforeEach(async () => {
  await database.deleteFrom('users').execute();
  await database.deleteFrom('oneTimeCodes').execute();
});

describe('deleteExpiredRows', () => {
  it.each([
    ['oneTimeCodes', { minutes: 9 }, 1],
    ['oneTimeCodes', { minutes: 10 }, 0],
    ['uploadTickets', { minutes: 9 }, 1],
    ['uploadTickets', { minutes: 10 }, 0],
    ['sessions', { days: 179 }, 1],
    ['sessions', { days: 180 }, 0],
    ['idempotencyKeys', { days: 400 }, 1],
    ['idempotencyKeys', { days: 401 }, 0],
  ] as const)('leaves in %s after %j a rowCount of %i', async (table, duration, rowCount) => {
    const owner = await createUser(server);
    await requestCode(server, owner.email);
    await requestUploadUrl(owner, (await createDocumentWithoutFile(owner)).id, { sizeBytes: 1 });
    await sendRequest(owner, 'PATCH', '/v1/profile', { headline: 'a' }, { 'idempotency-key': '1' });
    server.clock.advanceBy(duration);

    await runJob(server, 'deleteExpiredRows');

    expect(await countRows(table)).toBe(rowCount);
  });

  it('deletes 12,000 expired rate-limit rows and keeps the current one', async () => {
    await sql`
      insert into "rateLimits" ("key", "expire")
      select age, ${server.clock.getNow().getTime()}::bigint - age from generate_series(0, 12000) age
    `.execute(database);

    await runJob(server, 'deleteExpiredRows');

    expect(await countRows('rateLimits')).toBe(1);
  });
});

describe('deleteExpiredEvents', () => {
  it.each([
    ['expired', '2028-03-31T21:59:59Z', 1],
    ['expired', '2028-03-31T22:00:00Z', 0],
    ['withdrawn', '2028-01-07T10:59:59Z', 1],
    ['withdrawn', '2028-01-07T11:00:00Z', 0],
  ])('leaves a link that is %s at %s an eventCount of %i', async (state, time, eventCount) => {
    const { owner, link, visitor } = await shareDocument(server, { expiresAt: '2027-03-31' });
    await visitor.openLink();
    if (state === 'withdrawn') await withdrawLink(owner, link);
    server.clock.setNow(time);

    await runJob(server, 'deleteExpiredEvents');

    expect(await countRows('accessEvents')).toBe(eventCount);
  });
});
