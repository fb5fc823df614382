import initSqlJs from 'sql.js';
import { makeAsync } from '../../dev/make-async';
import type { MemoryDisk } from '../../dev/memory-disk';
import { createSqlJsDriver, type StoredDatabase } from '../../dev/sql-js-driver';
import type { SqlDriver } from '../../src/platform/sql';

export interface FakeSqlDriver extends SqlDriver {
  listDatabaseNames: () => string[];
}

export function createFakeSqlDriver(disk: MemoryDisk): FakeSqlDriver {
  const databases = new Map<string, StoredDatabase>();
  const driver = createSqlJsDriver({
    createDatabase: async () => new (await initSqlJs()).Database(),
    loadDatabase: makeAsync((name) => databases.get(name)),
    saveDatabase: makeAsync((name, storedDatabase) => void databases.set(name, storedDatabase)),
    deleteDatabase: makeAsync((name) => {
      databases.get(name)?.database.close();
      databases.delete(name);
    }),
  });

  return {
    ...driver,
    async openDatabase(name, encryptionKey) {
      const connection = await driver.openDatabase(name, encryptionKey);
      return {
        ...connection,
        async executeTransaction(statements) {
          // SQLite's message for SQLITE_FULL.
          if (disk.isFull()) throw new Error('database or disk is full');
          await connection.executeTransaction(statements);
        },
      };
    },
    listDatabaseNames: () => [...databases.keys()],
  };
}
