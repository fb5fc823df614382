import { createAuthorizedClient } from '../api/http-client';
import { migrateDatabase } from '../database/migrations';
import { openUserDatabase } from '../database/user-database';
import type { Platform } from '../platform/platform';
import { createSession, type Session } from '../session/session';
import type { StoredSession } from '../session/stored-session';
import { loadLocalStore, type AccountServices } from '../store/local-store';
import { startSyncEngine, type SyncEngine } from '../sync/sync-engine';

/** Everything that belongs to the signed-in user. Another user gets other instances of it all. */
export interface Account extends AccountServices {
  userId: string;
  session: Session;
  sync: SyncEngine;
}

/** Needs no connection: the account works from its local database. */
export async function openAccount(
  platform: Platform,
  storedSession: StoredSession,
  onSessionRefused: () => void,
): Promise<Account> {
  const { userId } = storedSession;
  const connection = await openUserDatabase(platform, userId);
  try {
    await migrateDatabase(connection);
    const session = createSession(platform, storedSession, onSessionRefused);
    const api = createAuthorizedClient(platform, session);
    const services = { platform, api, ...(await loadLocalStore(connection)) };
    return { ...services, userId, session, sync: startSyncEngine(services) };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function closeAccount({ connection, session, sync }: Account): Promise<void> {
  sync.stopSync();
  session.closeSession();
  await connection.close();
}
