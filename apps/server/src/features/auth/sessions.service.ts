import type { RefreshRequest, SessionTokens } from '@vault/domain';
import { generateToken, hashToken } from '../../crypto/tokens';
import type { Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { signAccessToken } from './access-tokens';
import * as repository from './sessions.repository';

const SESSION_IDLE_LIFETIME_MS = 180 * 24 * 3600_000;

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_LIFETIME_MS);
}

export async function createSession(
  { clock, keyring }: Dependencies,
  transaction: Transaction,
  user: UserRow,
): Promise<SessionTokens> {
  const now = clock.getNow();
  const refreshToken = generateToken();
  const sessionId = await repository.insertSession(transaction, {
    userId: user.id,
    signedInAt: now,
    expiresAt: getSessionExpiry(now),
  });
  await repository.insertRefreshToken(transaction, {
    tokenHash: hashToken(refreshToken),
    sessionId,
    createdAt: now,
  });
  const accessToken = await signAccessToken(
    keyring.accessTokenKey,
    { authId: user.authId, sessionId },
    now,
  );
  return { userId: user.id, accessToken, refreshToken };
}

/** The successor is a function of the request, so a client that lost the reply can ask again. */
export async function refreshSession(
  { database, clock, keyring }: Dependencies,
  { refreshToken, requestId }: RefreshRequest,
): Promise<SessionTokens> {
  const now = clock.getNow();
  const successor = keyring
    .computeHmac('refreshToken', [refreshToken, requestId])
    .toString('base64url');
  const session = await database
    .transaction()
    .execute((transaction) =>
      rotateToken(transaction, hashToken(refreshToken), hashToken(successor), now),
    );
  if (!session) throw new ApiError('unauthorized', 'refreshToken is unknown, used or expired');

  const accessToken = await signAccessToken(keyring.accessTokenKey, session, now);
  return { userId: session.userId, accessToken, refreshToken: successor };
}

/** Returns `null` for a refusal instead of throwing, so that a revocation commits. */
async function rotateToken(
  transaction: Transaction,
  tokenHash: Buffer,
  successorHash: Buffer,
  now: Date,
) {
  const session = await repository.lockSessionByToken(transaction, tokenHash, now);
  if (!session) return null;
  const { sessionId } = session;

  const issuedSuccessorHash = await repository.getSuccessorHash(transaction, tokenHash);
  if (issuedSuccessorHash === null) {
    await repository.setSuccessorHash(transaction, tokenHash, successorHash);
    await repository.insertRefreshToken(transaction, {
      tokenHash: successorHash,
      sessionId,
      createdAt: now,
    });
    await repository.extendSession(transaction, sessionId, getSessionExpiry(now));
    return session;
  }

  // A used token with another requestId means that two clients hold the token.
  if (!issuedSuccessorHash.equals(successorHash)) {
    await repository.deleteSession(transaction, sessionId);
    return null;
  }

  const isSuccessorUsed = (await repository.getSuccessorHash(transaction, successorHash)) !== null;
  return isSuccessorUsed ? null : session;
}
