import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { ServerProcess } from '../../../server/test/server-process';
import { waitUntil } from './wait-until';

const DUE_JOBS_SQL =
  'select task_identifier as name from graphile_worker.jobs where run_at <= now()';

async function runSql(databaseUrl: string, sql: string): Promise<{ name: string }[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<{ name: string }>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** A running job changes rows and files, and fails if they disappear. */
function waitForDueJobs(databaseUrl: string): Promise<void> {
  return waitUntil(async () => (await runSql(databaseUrl, DUE_JOBS_SQL)).length === 0);
}

/** Foreign keys are checked at the end of a statement, so within one the order does not matter. */
function joinIntoOneStatement(statements: string[]): string {
  return `with ${statements.map((sql, index) => `step${index} as (${sql})`).join(', ')} select;`;
}

/**
 * Copies the rows and files of a running server. The returned function puts them back once, with a
 * new `databaseEpoch` and no session, which is how a phone sees a restore.
 */
export async function createBackup({
  databaseUrl,
  storageDirectory,
}: ServerProcess): Promise<() => Promise<void>> {
  await waitForDueJobs(databaseUrl);
  const rows = await runSql(
    databaseUrl,
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  const tables = rows.map(({ name }) => name);
  const copies = tables.map((table) => `create table backup.${table} as table ${table};`);
  await runSql(
    databaseUrl,
    `drop schema if exists backup cascade; create schema backup; ${copies.join('')}`,
  );
  const backupDirectory = await mkdtemp(join(tmpdir(), 'career-vault-backup-'));
  await cp(storageDirectory, backupDirectory, { recursive: true });

  return async () => {
    await waitForDueJobs(databaseUrl);
    const deletions = tables.map((table) => `delete from ${table}`);
    const insertions = tables.map(
      (table) => `insert into ${table} overriding system value table backup.${table}`,
    );
    await runSql(
      databaseUrl,
      `${joinIntoOneStatement(deletions)}
       ${joinIntoOneStatement(insertions)}
       update "serverState" set "databaseEpoch" = gen_random_uuid();
       delete from "sessions";`,
    );
    await rm(storageDirectory, { recursive: true, force: true, maxRetries: 5 });
    await cp(backupDirectory, storageDirectory, { recursive: true });
    await rm(backupDirectory, { recursive: true });
  };
}
