import type { Insertable } from 'kysely';
import type { Database, Tables, Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import type { AccessTokenClaims } from './access-tokens';

export interface Session {
  id: string;
  signedInAt: string;
  /** As of the start of the request. */
  user: UserRow;
}

export async function findSession(
  database: Database,
  { authId, sessionId }: AccessTokenClaims,
): Promise<Session | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('signedInAt')
    .where('sessions.id', '=', sessionId)
    .where('authId', '=', authId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { signedInAt, ...user } = row;
  return { id: sessionId, signedInAt, user };
}

export async function insertSession(
  transaction: Transaction,
  session: Insertable<Tables['sessions']>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('sessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Locks the unexpired session of a refresh token, which serialises that session's refreshes. */
export function lockSessionByToken(transaction: Transaction, tokenHash: Buffer, now: Date) {
  return transaction
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessionId', 'userId', 'authId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now.toISOString())
    .forUpdate('sessions')
    .executeTakeFirst();
}

export async function extendSession(
  transaction: Transaction,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ expiresAt })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteAllSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteOtherSessions(database: Database, session: Session): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', session.user.id)
    .where('id', '!=', session.id)
    .execute();
}

export async function insertRefreshToken(
  transaction: Transaction,
  token: Insertable<Tables['refreshTokens']>,
): Promise<void> {
  await transaction.insertInto('refreshTokens').values(token).execute();
}

/** Resolves to `null` while the token is unused. */
export async function getSuccessorHash(
  transaction: Transaction,
  tokenHash: Buffer,
): Promise<Buffer | null> {
  const { successorHash } = await transaction
    .selectFrom('refreshTokens')
    .select('successorHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return successorHash;
}

export async function setSuccessorHash(
  transaction: Transaction,
  tokenHash: Buffer,
  successorHash: Buffer,
): Promise<void> {
  await transaction
    .updateTable('refreshTokens')
    .set({ successorHash })
    .where('tokenHash', '=', tokenHash)
    .execute();
}
