import { migrateDatabase } from '../src/database/migrations';
import { openUserDatabase } from '../src/database/user-database';
import type { Platform } from '../src/platform/platform';
import type { SqlConnection } from '../src/platform/sql';

export async function openMigratedDatabase(
  phone: Platform,
  userId: string,
): Promise<SqlConnection> {
  const connection = await openUserDatabase(phone, userId);
  await migrateDatabase(connection);
  return connection;
}
