import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  withDatabaseName,
} from '../dev/database';

/** Names a database that does not exist yet, on the configured PostgreSQL server. */
export function createTemporaryDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  return withDatabaseName(databaseUrl, `career_vault_test_${randomUUID()}`);
}

/** Creates an empty database and an empty storage directory. */
export async function createTemporaryStorage() {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'career-vault-test-'));

  async function deleteStorage(): Promise<void> {
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  }

  return { databaseUrl, storageDirectory, deleteStorage };
}
