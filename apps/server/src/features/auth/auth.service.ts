import type {
  CodeSignIn,
  Locale,
  PasswordCredentials,
  PasswordReset,
  SessionTokens,
} from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { RateLimit } from '../../http/rate-limiter';
import { findUserByEmail, lockUser, updateUser } from '../users/users.repository';
import { consumeCode } from './one-time-codes';
import { assertUncommonPassword, hashPassword, verifyPassword } from './passwords';
import { deleteAllSessions } from './sessions.repository';
import { createSession } from './sessions.service';
import { findOrCreateUser } from './sign-up';

const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'passwordAttemptsPerEmail',
  maxCount: 10,
  windowSeconds: 900,
};

export async function signInWithCode(
  dependencies: Dependencies,
  { email, code, previousUserId }: CodeSignIn,
  locale: Locale,
): Promise<SessionTokens> {
  await consumeCode(dependencies, { email, code, purpose: 'signIn' });

  return dependencies.database.transaction().execute(async (transaction) => {
    const user = await findOrCreateUser(dependencies, transaction, {
      email,
      locale,
      previousUserId,
    });
    return createSession(dependencies, transaction, user);
  });
}

export async function signInWithPassword(
  dependencies: Dependencies,
  { email, password }: PasswordCredentials,
): Promise<SessionTokens> {
  const { database, rateLimiter } = dependencies;
  await rateLimiter.consumeLimit(PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const user = await findUserByEmail(database, email);
  const isValid = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isValid) throw createCredentialsError();
  await rateLimiter.resetLimit(PASSWORD_ATTEMPTS_PER_EMAIL, email);

  return database.transaction().execute(async (transaction) => {
    // A reset that committed during the verification must also end this sign-in.
    const { passwordHash } = await lockUser(transaction, user.id);
    if (passwordHash !== user.passwordHash) throw createCredentialsError();
    return createSession(dependencies, transaction, user);
  });
}

/** Serves sign-up with a password too: an address without an account gets one. */
export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password, previousUserId }: PasswordReset,
  locale: Locale,
): Promise<SessionTokens> {
  assertUncommonPassword(password);
  await consumeCode(dependencies, { email, code, purpose: 'signIn' });
  await dependencies.rateLimiter.resetLimit(PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const passwordHash = await hashPassword(password);

  return dependencies.database.transaction().execute(async (transaction) => {
    const user = await findOrCreateUser(dependencies, transaction, {
      email,
      locale,
      previousUserId,
    });
    await updateUser(transaction, user.id, {
      passwordHash,
      snapshotRevision: user.snapshotRevision + 1,
    });
    await deleteAllSessions(transaction, user.id);
    return createSession(dependencies, transaction, user);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email and password do not match');
}
