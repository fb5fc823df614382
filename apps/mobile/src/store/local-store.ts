import type { AxiosInstance } from 'axios';
import { createMutex } from '../async/mutex';
import { buildLocalDataWrite, readLocalData, type LocalData } from '../database/local-data';
import type { Platform } from '../platform/platform';
import type { SqlConnection, SqlStatement } from '../platform/sql';
import { createStore, dataCommitted, type AppStore } from './store';

interface LocalStore {
  connection: SqlConnection;
  store: AppStore;
  /**
   * The only way to change `LocalData`. Writes the changes and `statements` in one transaction, and
   * updates `store` only after it commits. Commits run one at a time, each on the latest data.
   */
  commitChanges: (
    getChanges: (data: LocalData) => Partial<LocalData>,
    statements?: SqlStatement[],
  ) => Promise<void>;
}

/** What the edits and the sync of one account work with. */
export interface AccountServices extends LocalStore {
  platform: Platform;
  api: AxiosInstance;
}

export async function loadLocalStore(connection: SqlConnection): Promise<LocalStore> {
  const store = createStore(await readLocalData(connection));
  const runExclusively = createMutex();

  return {
    connection,
    store,
    commitChanges: (getChanges, statements = []) =>
      runExclusively(async () => {
        const previous = store.getState().data;
        const next = { ...previous, ...getChanges(previous) };
        const allStatements = [...buildLocalDataWrite(previous, next), ...statements];
        if (allStatements.length === 0) return;
        await connection.executeTransaction(allStatements);
        store.dispatch(dataCommitted(next));
      }),
  };
}
