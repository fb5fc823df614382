import * as indexedDb from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmPath from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/platform/sql';
import { createSqlJsDriver } from '../sql-js-driver';

interface DatabaseRecord {
  bytes: Uint8Array;
  encryptionKey: string;
}

async function createDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmPath });
  return new sqlJs.Database(bytes);
}

/** Stores each database unencrypted, as one IndexedDB value. */
export function createIndexedDbSqlDriver(): SqlDriver {
  return createSqlJsDriver({
    createDatabase,
    async loadDatabase(name) {
      const record = await indexedDb.get<DatabaseRecord>(name);
      if (!record) return undefined;
      return { database: await createDatabase(record.bytes), encryptionKey: record.encryptionKey };
    },
    saveDatabase: (name, { database, encryptionKey }) =>
      indexedDb.set(name, { bytes: database.export(), encryptionKey } satisfies DatabaseRecord),
    deleteDatabase: (name) => indexedDb.del(name),
  });
}
