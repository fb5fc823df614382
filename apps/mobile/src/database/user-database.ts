import { v4 as generateUuid } from 'uuid';
import { AppError } from '../errors/app-error';
import type { Platform } from '../platform/platform';
import type { SqlConnection } from '../platform/sql';
import { deleteSecret, readSecret, writeSecret } from '../session/secrets';

function getDatabaseName(userId: string): string {
  return `vault-${userId}.db`;
}

function getKeyName(userId: string): string {
  return `databaseKey-${userId}`;
}

export function hasUserDatabase({ sqlDriver }: Platform, userId: string): Promise<boolean> {
  return sqlDriver.hasDatabase(getDatabaseName(userId));
}

/** Each account on a phone has its own database and its own key. */
export async function openUserDatabase(platform: Platform, userId: string): Promise<SqlConnection> {
  const encryptionKey = await readOrCreateKey(platform, userId);
  return platform.sqlDriver.openDatabase(getDatabaseName(userId), encryptionKey);
}

export async function deleteUserDatabase(
  { secretStore, sqlDriver }: Platform,
  userId: string,
): Promise<void> {
  await sqlDriver.deleteDatabase(getDatabaseName(userId));
  await deleteSecret(secretStore, getKeyName(userId));
}

async function readOrCreateKey(platform: Platform, userId: string): Promise<string> {
  const storedKey = await readSecret(platform.secretStore, getKeyName(userId));
  if (storedKey !== null) return storedKey;
  if (await hasUserDatabase(platform, userId)) {
    throw new AppError('database_key_lost', `The database of userId ${userId} has no key`);
  }

  // 64 hexadecimal digits, SQLCipher's raw key format, with 244 bits from the secure generator.
  const newKey = (generateUuid() + generateUuid()).replaceAll('-', '');
  await writeSecret(platform.secretStore, getKeyName(userId), newKey);
  return newKey;
}
