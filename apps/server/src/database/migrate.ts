import { Migrator } from 'kysely';
import type { Database } from './database';
import * as accounts from './migrations/001-accounts';
import * as records from './migrations/002-records';
import * as links from './migrations/003-links';
import * as billing from './migrations/004-billing';
import * as reminders from './migrations/005-reminders';
import * as accountDeletions from './migrations/006-account-deletions';
import * as operations from './migrations/007-operations';
import * as fileRetention from './migrations/008-file-retention';
import * as contactsByName from './migrations/009-contacts-by-name';
import * as uniqueFileVersions from './migrations/010-unique-file-versions';

// A static list, so that the production bundle contains the migrations.
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-records': records,
  '003-links': links,
  '004-billing': billing,
  '005-reminders': reminders,
  '006-account-deletions': accountDeletions,
  '007-operations': operations,
  '008-file-retention': fileRetention,
  '009-contacts-by-name': contactsByName,
  '010-unique-file-versions': uniqueFileVersions,
};

/** Safe to run from several processes at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
