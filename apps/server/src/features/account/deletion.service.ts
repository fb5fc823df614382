import type { CodeCredentials } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { consumeCode } from '../auth/one-time-codes';
import { findUserByEmail } from '../users/users.repository';
import { DELETE_ACCOUNT_FILES_JOB } from './account-job-types';

// Longer than the request timeout.
const SECOND_FILE_DELETION_DELAY_MS = 3600_000;

/** Idempotent. The data key is deleted with the user row, so the files are unreadable at once. */
export async function deleteAccount(
  { database, clock, logger }: Dependencies,
  userId: string,
): Promise<void> {
  const deletedAt = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    await deleteUserRows(transaction, userId);
    await transaction
      .insertInto('accountDeletions')
      .values({ userId, deletedAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    await enqueueJob(transaction, DELETE_ACCOUNT_FILES_JOB, { userId });
    // A request that is in progress can still write a file after the first job has run.
    const runAt = new Date(deletedAt.getTime() + SECOND_FILE_DELETION_DELAY_MS);
    await enqueueJob(transaction, DELETE_ACCOUNT_FILES_JOB, { userId }, { runAt });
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
