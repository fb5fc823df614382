import { z } from 'zod';
import type { SecretStore } from '../platform/secret-store';
import { deleteSecret, readSecret, writeSecret } from './secrets';

const SECRET_NAME = 'previousUsers';

/** A user whose session the API refused, and whose database is still on this phone. */
const previousUserSchema = z.object({ id: z.string(), email: z.string() });

type PreviousUser = z.infer<typeof previousUserSchema>;

export async function findPreviousUserId(
  secretStore: SecretStore,
  email: string,
): Promise<string | undefined> {
  return (await readUsers(secretStore)).find((user) => user.email === email)?.id;
}

/** Prepends the user, because an earlier account can have had the same address. */
export async function savePreviousUser(
  secretStore: SecretStore,
  { id, email }: PreviousUser,
): Promise<void> {
  const otherUsers = (await readUsers(secretStore)).filter((user) => user.id !== id);
  await writeUsers(secretStore, [{ id, email }, ...otherUsers]);
}

export async function deletePreviousUser(secretStore: SecretStore, id: string): Promise<void> {
  const otherUsers = (await readUsers(secretStore)).filter((user) => user.id !== id);
  await writeUsers(secretStore, otherUsers);
}

async function readUsers(secretStore: SecretStore): Promise<PreviousUser[]> {
  const json = await readSecret(secretStore, SECRET_NAME);
  return json === null ? [] : previousUserSchema.array().parse(JSON.parse(json));
}

function writeUsers(secretStore: SecretStore, users: PreviousUser[]): Promise<void> {
  if (users.length === 0) return deleteSecret(secretStore, SECRET_NAME);
  return writeSecret(secretStore, SECRET_NAME, JSON.stringify(users));
}
