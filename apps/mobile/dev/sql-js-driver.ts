import type { Database } from 'sql.js';
import type { SqlConnection, SqlDriver, SqlRow, SqlStatement, SqlValue } from '../src/platform/sql';
import { makeAsync } from './make-async';

/** sql.js cannot encrypt, so the driver only compares `encryptionKey`. */
export interface StoredDatabase {
  database: Database;
  encryptionKey: string;
}

export interface DatabaseStorage {
  createDatabase: () => Promise<Database>;
  loadDatabase: (name: string) => Promise<StoredDatabase | undefined>;
  /** Called after every commit. */
  saveDatabase: (name: string, storedDatabase: StoredDatabase) => Promise<void>;
  deleteDatabase: (name: string) => Promise<void>;
}

export function createSqlJsDriver(storage: DatabaseStorage): SqlDriver {
  async function createStoredDatabase(name: string, encryptionKey: string) {
    const storedDatabase = { database: await storage.createDatabase(), encryptionKey };
    await storage.saveDatabase(name, storedDatabase);
    return storedDatabase;
  }

  return {
    hasDatabase: async (name) => (await storage.loadDatabase(name)) !== undefined,
    async openDatabase(name, encryptionKey) {
      const storedDatabase =
        (await storage.loadDatabase(name)) ?? (await createStoredDatabase(name, encryptionKey));
      // SQLCipher's message for a wrong key.
      if (storedDatabase.encryptionKey !== encryptionKey) throw new Error('file is not a database');
      return createConnection(storedDatabase.database, () =>
        storage.saveDatabase(name, storedDatabase),
      );
    },
    deleteDatabase: storage.deleteDatabase,
  };
}

function createConnection(database: Database, saveDatabase: () => Promise<void>): SqlConnection {
  let isOpen = true;

  function getOpenDatabase(): Database {
    if (!isOpen) throw new Error('The database connection is closed');
    return database;
  }

  const commitStatements = makeAsync((statements: SqlStatement[]) =>
    runTransaction(getOpenDatabase(), statements),
  );

  return {
    queryRows: makeAsync((sql, parameters) => queryRows(getOpenDatabase(), sql, parameters)),
    executeTransaction: (statements) => commitStatements(statements).then(saveDatabase),
    close: makeAsync(() => {
      isOpen = false;
    }),
  };
}

function queryRows(database: Database, sql: string, parameters: SqlValue[]): SqlRow[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const [sql, parameters] of statements) database.run(sql, parameters);
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}
