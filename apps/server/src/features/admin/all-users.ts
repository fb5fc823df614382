import type { DataKeyOwner } from '../../crypto/keyring';
import type { Database } from '../../database/database';

const BATCH_USER_COUNT = 20;

/** Runs `operation` for every account, concurrently within a batch. */
export async function runForAllUsers(
  database: Database,
  operation: (user: DataKeyOwner) => Promise<void>,
): Promise<void> {
  const firstBatch = database
    .selectFrom('users')
    .select(['id', 'wrappedDataKey'])
    .orderBy('id')
    .limit(BATCH_USER_COUNT);

  let batch = firstBatch;
  for (;;) {
    const users = await batch.execute();
    const lastUser = users.at(-1);
    if (!lastUser) return;
    await Promise.all(users.map(operation));
    batch = firstBatch.where('id', '>', lastUser.id);
  }
}
