import type { SessionTokens } from '@vault/domain';
import { createMutex } from '../async/mutex';
import { deleteUserDatabase, hasUserDatabase } from '../database/user-database';
import { toFailure, type Failure } from '../errors/app-error';
import type { Platform } from '../platform/platform';
import { deleteScannedPages } from '../platform/scanned-pages';
import { deletePreviousUser, savePreviousUser } from '../session/previous-users';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from '../session/stored-session';
import { closeAccount, openAccount, type Account } from './account';

export type AccountState =
  | { status: 'loading' }
  /** `expiredEmail` is the address of a session that the API has just refused. */
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'open'; account: Account }
  | { status: 'failed'; failure: Failure };

/** No method rejects: a failure becomes the `failed` state, from which `startApp` tries again. */
export interface AccountManager {
  startApp: () => Promise<void>;
  stopApp: () => Promise<void>;
  signIn: (tokens: SessionTokens) => Promise<void>;
  /** Erases the account's database, key, scanned pages and notifications from this phone. */
  signOut: () => Promise<void>;
  /** Replaces a database whose key is lost with an empty one, which sync then fills. */
  resetDatabase: () => Promise<void>;
}

export function createAccountManager(
  platform: Platform,
  onStateChange: (state: AccountState) => void,
): AccountManager {
  const { fileSystem, notifications, secretStore } = platform;
  const runExclusively = createMutex();
  let account: Account | null = null;
  // Lets `signOut` erase an account whose session the API refused a moment earlier.
  let lastUserId: string | null = null;
  let isStopped = false;

  /** Closes the open account, then enters the state that `getNextState` returns. */
  function changeState(getNextState: () => Promise<AccountState>): Promise<void> {
    return runExclusively(async () => {
      const previousAccount = account;
      account = null;
      onStateChange({ status: 'loading' });
      try {
        if (previousAccount) await closeAccount(previousAccount);
        await fileSystem.deleteTemporaryFiles();
        onStateChange(await getNextState());
      } catch (error) {
        onStateChange({ status: 'failed', failure: toFailure(error) });
      }
    });
  }

  async function openSession(storedSession: StoredSession): Promise<AccountState> {
    // A sign-in can complete after `stopApp`, and nothing would close its account.
    if (isStopped) return { status: 'loading' };
    lastUserId = storedSession.userId;
    account = await openAccount(platform, storedSession, handleRefusedSession);
    return { status: 'open', account };
  }

  /** Keeps the database, so that its queue resumes when the same user signs in again. */
  function handleRefusedSession(): void {
    const profile = account?.store.getState().data.server?.snapshot.profile;
    void changeState(async () => {
      if (profile) await savePreviousUser(secretStore, profile);
      await deleteStoredSession(secretStore);
      return { status: 'signedOut', expiredEmail: profile?.email };
    });
  }

  async function restoreSession(): Promise<AccountState> {
    const storedSession = await readStoredSession(secretStore);
    // Keychain items outlive an iOS uninstall, which must end the session all the same.
    if (!storedSession || !(await hasUserDatabase(platform, storedSession.userId))) {
      return { status: 'signedOut' };
    }
    return openSession(storedSession);
  }

  async function beginSession(tokens: SessionTokens): Promise<AccountState> {
    // They can belong to another user, whose session the API refused.
    await notifications.cancelAllNotifications();
    const storedSession = { ...tokens, requestId: null };
    await writeStoredSession(secretStore, storedSession);
    return openSession(storedSession);
  }

  async function eraseAccount(): Promise<AccountState> {
    const userId = (await readStoredSession(secretStore))?.userId ?? lastUserId;
    await notifications.cancelAllNotifications();
    await deleteScannedPages(platform);
    if (userId !== null) {
      await deleteUserDatabase(platform, userId);
      await deletePreviousUser(secretStore, userId);
    }
    await deleteStoredSession(secretStore);
    return { status: 'signedOut' };
  }

  async function recreateDatabase(): Promise<AccountState> {
    const storedSession = await readStoredSession(secretStore);
    if (!storedSession) return { status: 'signedOut' };
    await deleteUserDatabase(platform, storedSession.userId);
    return openSession(storedSession);
  }

  return {
    startApp() {
      isStopped = false;
      return changeState(restoreSession);
    },
    stopApp() {
      isStopped = true;
      return changeState(() => Promise.resolve({ status: 'loading' }));
    },
    signIn: (tokens) => changeState(() => beginSession(tokens)),
    signOut: () => changeState(eraseAccount),
    resetDatabase: () => changeState(recreateDatabase),
  };
}
