import { userInfo } from 'node:os';
import pg from 'pg';
import { assertDatabaseReachable } from '../src/database/reachability';

// The user is explicit because pg's default, the USER variable, can be unset.
export const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/career_vault`;

export function withDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runOnServer(
  databaseUrl: string,
  runQueries: (pool: pg.Pool, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const pool = new pg.Pool({
    connectionString: withDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
    max: 1,
  });
  try {
    await assertDatabaseReachable(pool, databaseUrl);
    await runQueries(pool, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await pool.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, async (pool, databaseName) => {
    // Two servers that share a database can start at the same time.
    await pool.query('select pg_advisory_lock(hashtext($1))', [databaseName]);
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await pool.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, (pool, databaseName) =>
    pool.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
