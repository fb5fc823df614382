import type { SessionTokens } from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import { refreshTokens } from '../api/auth-api';
import type { TokenSource } from '../api/http-client';
import { createMutex } from '../async/mutex';
import { AppError, hasErrorCode } from '../errors/app-error';
import type { Platform } from '../platform/platform';
import { writeStoredSession, type StoredSession } from './stored-session';

export interface Session extends TokenSource {
  /**
   * Continues with the tokens of a new sign-in to the same account. Refreshes wait meanwhile,
   * because a password reset ends the previous session before its reply arrives.
   */
  renewSession: (requestTokens: () => Promise<SessionTokens>) => Promise<void>;
  /** Afterwards no request is authorised and no token is stored. */
  closeSession: () => void;
}

/** `onRefused` is called when the API has answered a refresh with 401, and for no other failure. */
export function createSession(
  platform: Platform,
  storedSession: StoredSession,
  onRefused: () => void,
): Session {
  const runExclusively = createMutex();
  let stored = storedSession;
  let accessToken: string | null = null;
  let pendingRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) {
      throw new AppError('unauthorized', `The session of userId ${stored.userId} is closed`);
    }
  }

  async function storeSession(next: StoredSession): Promise<void> {
    assertOpen();
    await writeStoredSession(platform.secretStore, next);
    stored = next;
  }

  async function storeTokens(tokens: SessionTokens): Promise<string> {
    if (tokens.userId !== stored.userId) {
      throw new AppError(
        'unauthorized',
        `userId ${tokens.userId} is not the session's ${stored.userId}`,
      );
    }
    await storeSession({ ...tokens, requestId: null });
    accessToken = tokens.accessToken;
    return accessToken;
  }

  async function refreshAccessToken(): Promise<string> {
    if (accessToken !== null) return accessToken;
    const requestId = stored.requestId ?? generateUuid();
    if (stored.requestId === null) await storeSession({ ...stored, requestId });
    try {
      return await storeTokens(
        await refreshTokens(platform, { refreshToken: stored.refreshToken, requestId }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && !isClosed) onRefused();
      throw error;
    }
  }

  return {
    async getAccessToken() {
      assertOpen();
      if (accessToken !== null) return accessToken;
      pendingRefresh ??= runExclusively(refreshAccessToken).finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
    invalidateAccessToken(refusedToken) {
      if (accessToken === refusedToken) accessToken = null;
    },
    async renewSession(requestTokens) {
      await runExclusively(async () => storeTokens(await requestTokens()));
    },
    closeSession() {
      isClosed = true;
    },
  };
}
