import type { Tier } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import { getEntitlement } from '../users/entitlement';
import { lockUser, updateUser } from '../users/users.repository';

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
  { database, clock }: Dependencies,
  userId: string,
  applyMutation: ApplyMutation<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    return applyMutation(await beginRevision(transaction, user, clock.getNow()));
  });
}

/** Like `runMutation`, but a known `idempotencyKey` succeeds and changes nothing. */
export function runIdempotentMutation(
  { database, clock }: Dependencies,
  userId: string,
  idempotencyKey: string,
  applyMutation: ApplyMutation<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const now = clock.getNow();
    const insertedKey = await transaction
      .insertInto('idempotencyKeys')
      .values({ userId, key: idempotencyKey, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (insertedKey) await applyMutation(await beginRevision(transaction, user, now));
  });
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
