import { randomUUID } from 'node:crypto';
import type { Locale } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import { findOrInsertUser } from '../users/users.repository';

interface SignUp {
  email: string;
  locale: Locale;
  previousUserId?: string;
}

/** A phone opens its store by user id, so an account that a restore has lost gets its id back. */
export async function findOrCreateUser(
  { clock, keyring }: Dependencies,
  transaction: Transaction,
  { email, locale, previousUserId }: SignUp,
): Promise<UserRow> {
  const isLost = previousUserId && !(await isKnownUserId(transaction, previousUserId));
  const id = isLost ? previousUserId : randomUUID();
  return findOrInsertUser(transaction, {
    id,
    email,
    locale,
    wrappedDataKey: keyring.generateWrappedDataKey(id),
    createdAt: clock.getNow(),
  });
}

/** One statement, so that an account which is being deleted is seen in one of the two tables. */
async function isKnownUserId(transaction: Transaction, userId: string): Promise<boolean> {
  const users = transaction.selectFrom('users').select('id').where('id', '=', userId);
  const deletions = transaction
    .selectFrom('accountDeletions')
    .select('userId as id')
    .where('userId', '=', userId);
  return (await users.unionAll(deletions).execute()).length > 0;
}
