import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createVisitedFairLink } from '../../../test/recipient/fair-link';
import {
  createDocument,
  createPosition,
  createProUser,
  requestCode,
  requestUploadUrl,
  sendRequest,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { runDueJobs, runJob } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { dumpDatabase } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

// The database of this file holds one account, so every remaining row would be that account's.
const server = await createTestServer();

async function listTableNames({ isEmpty }: { isEmpty: boolean }): Promise<string[]> {
  const { database } = server.dependencies;
  const names: string[] = [];
  for (const { schema, name } of await database.introspection.getTables()) {
    if (schema !== 'public') continue;
    const { rows } = await sql`select from ${sql.table(name)} limit 1`.execute(database);
    if ((rows.length === 0) === isEmpty) names.push(name);
  }
  return names.sort();
}

/** A new table needs a row here. */
async function createOwnerWithRowsInEveryTable(): Promise<Owner> {
  const owner = await createProUser(server);
  const { id: positionId } = await createPosition(owner);
  const { id } = await createDocument(owner, { positionId, validUntil: '2027-01-07' });
  await uploadFile(owner, id, await createTextPdf(['Second version']));
  await requestUploadUrl(owner, id, { sizeBytes: 1000 });
  await createVisitedFairLink(owner, [id]);
  const certType = { name: 'Diving', validityMonths: 12 };
  await sendRequest(owner, 'PUT', '/v1/cert-types/diving', certType, { 'idempotency-key': '1' });
  await runJob(server, 'sendReminderEmails');
  await requestCode(server, owner.email);
  return owner;
}

it('leaves no row and no file of a deleted account, except the record of its deletion', async () => {
  const owner = await createOwnerWithRowsInEveryTable();
  expect(await listTableNames({ isEmpty: true })).toEqual(['accountDeletions']);

  await sendRequest(owner, 'DELETE', '/v1/account');
  await runDueJobs(server);

  // rateLimits holds only counters under keyed hashes, which expire within hours.
  expect(await listTableNames({ isEmpty: false })).toEqual([
    'accountDeletions',
    'rateLimits',
    'serverState',
  ]);
  expect(await dumpDatabase(server)).not.toContain(owner.email);
  expect(await readdir(server.storageDirectory)).toEqual([]);
});
