import type { Tier } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import type { ConcurrencyLimit } from '../../concurrency/concurrency-limiter';
import { getEntitlement } from '../users/entitlement';
import { lockUser, updateUser } from '../users/users.repository';

/** A transaction that waits for the lock on the user row occupies a pooled connection. */
const TRANSACTIONS_PER_USER: ConcurrencyLimit = { name: 'transactionsPerUser', maxCount: 3 };

export interface MutationContext {
  transaction: Transaction;
  user: UserRow;
  tier: Tier;
  now: Date;
}

type ApplyMutation<Result> = (context: MutationContext) => Promise<Result>;

/**
 * Every change to a user's records runs through this function or `runIdempotentMutation`. The lock
 * on the user row makes plan limits race-free, and the new `snapshotRevision` changes the ETag.
 */
export function runMutation<Result>(
  dependencies: Dependencies,
  userId: string,
  applyMutation: ApplyMutation<Result>,
): Promise<Result> {
  return runWithUserLock(dependencies, userId, async (transaction, user) =>
    applyMutation(await beginRevision(transaction, user, dependencies.clock.getNow())),
  );
}

/** Like `runMutation`, but a known `idempotencyKey` succeeds and changes nothing. */
export function runIdempotentMutation(
  dependencies: Dependencies,
  userId: string,
  idempotencyKey: string,
  applyMutation: ApplyMutation<void>,
): Promise<void> {
  return runWithUserLock(dependencies, userId, async (transaction, user) => {
    const now = dependencies.clock.getNow();
    const insertedKey = await transaction
      .insertInto('idempotencyKeys')
      .values({ userId, key: idempotencyKey, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (insertedKey) await applyMutation(await beginRevision(transaction, user, now));
  });
}

function runWithUserLock<Result>(
  { concurrencyLimiter, database }: Dependencies,
  userId: string,
  operation: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return concurrencyLimiter.runWithLimit(TRANSACTIONS_PER_USER, userId, () =>
    database
      .transaction()
      .execute(async (transaction) => operation(transaction, await lockUser(transaction, userId))),
  );
}

async function beginRevision(
  transaction: Transaction,
  lockedUser: UserRow,
  now: Date,
): Promise<MutationContext> {
  const user = await updateUser(transaction, lockedUser.id, {
    snapshotRevision: lockedUser.snapshotRevision + 1,
  });
  return { transaction, user, tier: getEntitlement(user, now).tier, now };
}
