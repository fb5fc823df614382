import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { AccountDeletionTables } from './tables/account-deletions';
import type { AccountTables } from './tables/accounts';
import type { BillingTables } from './tables/billing';
import type { LinkTables } from './tables/links';
import type { RecordTables } from './tables/records';
import type { ReminderTables } from './tables/reminders';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

export type Tables = AccountTables &
  RecordTables &
  LinkTables &
  BillingTables &
  ReminderTables &
  AccountDeletionTables;
/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // pg's default parser turns a DATE into a local Date, which shifts the day.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The type parsers depend on these formats, whatever the database's defaults are.
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    types,
  });

  // Without these listeners a dropped connection, idle or checked out, ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
