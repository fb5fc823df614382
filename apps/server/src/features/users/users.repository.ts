import type { Insertable, Updateable } from 'kysely';
import type { Database, Tables, Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import { ApiError } from '../../http/api-error';

export function findUser(database: Database, userId: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

function createDeletedUserError(): ApiError {
  return new ApiError('unauthorized', 'The account is deleted');
}

export async function getUser(database: Database, userId: string): Promise<UserRow> {
  const user = await findUser(database, userId);
  if (!user) throw createDeletedUserError();
  return user;
}

/** Serialises the transactions of one user. */
export function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedUserError);
}

/** Inserts `user`, unless its `email` has an account. Either way, locks and returns the account. */
export function findOrInsertUser(
  transaction: Transaction,
  user: Insertable<Tables['users']>,
): Promise<UserRow> {
  return transaction
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<UserRow> {
  return transaction
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
