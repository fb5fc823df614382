import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import type pg from 'pg';
import type { AccountDeletionTables } from './tables/account-deletions';
import type { AccountTables } from './tables/accounts';
import type { BillingTables } from './tables/billing';
import type { LinkTables } from './tables/links';
import type { RecordTables } from './tables/records';
import type { ReminderTables } from './tables/reminders';

export type Tables = AccountTables &
  RecordTables &
  LinkTables &
  BillingTables &
  ReminderTables &
  AccountDeletionTables;
/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
