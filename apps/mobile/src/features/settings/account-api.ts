import type { CodeCredentials, Credentials, PasswordReset } from '@vault/domain';
import type { Account } from '../../account/account';
import { requestCode, requestSession, resetPassword } from '../../api/auth-api';
import { assertStatus, createPublicClient } from '../../api/http-client';
import { hasErrorCode } from '../../errors/app-error';
import { selectProfile } from '../../store/selectors';

const CURRENT_SESSION_PATH = '/v1/auth/sessions/current';
const SIGN_OUT_TIMEOUT_MS = 3000;

/** Syncs first, because a code for an address that another phone replaced creates a new account. */
export async function requestOwnCode({ platform, store, sync }: Account): Promise<void> {
  await sync.syncRecords();
  await requestCode(platform, selectProfile(store.getState()).email);
}

/** Replaces this phone's session with a new one, which the API accepts as a recent sign-in. */
export async function signInAgain(
  { platform, session }: Account,
  credentials: Credentials,
): Promise<void> {
  const headers = { Authorization: `Bearer ${await session.getAccessToken()}` };
  await session.renewSession(() => requestSession(platform, credentials));
  // If this fails, the previous session expires unused: its refresh token is already overwritten.
  await createPublicClient(platform)
    .delete(CURRENT_SESSION_PATH, { headers, timeout: SIGN_OUT_TIMEOUT_MS })
    .catch(() => undefined);
}

export async function changePassword(account: Account, reset: PasswordReset): Promise<void> {
  await account.session.renewSession(() => resetPassword(account.platform, reset));
  await refreshProfile(account);
}

export async function requestEmailChangeCode({ api }: Account, email: string): Promise<void> {
  assertStatus(await api.post('/v1/account/email-codes', { email }), 202);
}

export async function changeEmail(account: Account, credentials: CodeCredentials): Promise<void> {
  assertStatus(await account.api.put('/v1/account/email', credentials), 204);
  await refreshProfile(account);
}

export async function endOtherSessions({ api }: Account): Promise<void> {
  assertStatus(await api.delete('/v1/auth/sessions/others'), 204);
}

/** Never rejects, so that sign-out works offline. The timeout also covers a token refresh. */
export function endCurrentSession({ api }: Account): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_TIMEOUT_MS);
    void Promise.allSettled([api.delete(CURRENT_SESSION_PATH)]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export async function deleteAccount({ api }: Account): Promise<void> {
  const sendRequest = async () => assertStatus(await api.delete('/v1/account'), 204);
  try {
    await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'network')) throw error;
    // If only the response was lost, the account is deleted and the retry is unauthorised.
    await sendRequest().catch((retryError: unknown) => {
      if (!hasErrorCode(retryError, 'unauthorized')) throw retryError;
    });
  }
}

/** Does not reject, because the change itself has succeeded and the sync engine retries. */
function refreshProfile({ sync }: Account): Promise<void> {
  return sync.syncRecords().catch(() => undefined);
}
