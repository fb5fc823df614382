import type { CodeCredentials } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { DataDependencies, Dependencies } from '../../dependencies';
import { consumeCode } from '../auth/one-time-codes';
import { findUserByEmail } from '../users/users.repository';
import { enqueueAccountFileDeletion } from './file-deletion.service';

/** Idempotent. The data key is deleted with the user row, so the files are unreadable at once. */
export async function deleteAccount(
  { database, clock, logger }: DataDependencies,
  userId: string,
): Promise<void> {
  const deletedAt = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    await deleteUserRows(transaction, userId);
    await transaction
      .insertInto('accountDeletions')
      .values({ userId, deletedAt, isComplete: false })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ isComplete: false }))
      .execute();
    await enqueueAccountFileDeletion(transaction, userId);
  });
  // A backup lacks the accountDeletions rows that were written after it; the log has them.
  logger.warn({ userId, deletedAt }, 'Account deleted');
}

/** Resolves to `false` when `email` has no account. */
export async function deleteAccountWithCode(
  dependencies: Dependencies,
  { email, code }: CodeCredentials,
): Promise<boolean> {
  await consumeCode(dependencies, { email, code, purpose: 'accountDeletion' });
  const user = await findUserByEmail(dependencies.database, email);
  if (user) await deleteAccount(dependencies, user.id);
  return user !== undefined;
}

/** Foreign keys cascade to every table but `oneTimeCodes`, which is keyed by address. */
async function deleteUserRows(transaction: Transaction, userId: string): Promise<void> {
  const user = await transaction
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirst();
  if (user) await transaction.deleteFrom('oneTimeCodes').where('email', '=', user.email).execute();
}
