import { z } from 'zod';
import type { SecretStore } from '../platform/secret-store';
import { deleteSecret, readSecret, writeSecret } from './secrets';

const SECRET_NAME = 'session';

const storedSessionSchema = z.object({
  userId: z.string(),
  refreshToken: z.string(),
  /** Set from before a refresh request until its reply is stored. */
  requestId: z.string().nullable(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(secretStore: SecretStore): Promise<StoredSession | null> {
  const json = await readSecret(secretStore, SECRET_NAME);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export function writeStoredSession(
  secretStore: SecretStore,
  { userId, refreshToken, requestId }: StoredSession,
): Promise<void> {
  return writeSecret(secretStore, SECRET_NAME, JSON.stringify({ userId, refreshToken, requestId }));
}

export function deleteStoredSession(secretStore: SecretStore): Promise<void> {
  return deleteSecret(secretStore, SECRET_NAME);
}
