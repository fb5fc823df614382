export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

/** Calls run one at a time, in order. Rejections carry SQLite's message. */
export interface SqlConnection {
  queryRows: (sql: string, parameters: SqlValue[]) => Promise<SqlRow[]>;
  /** Commits all `statements` durably, or none. */
  executeTransaction: (statements: SqlStatement[]) => Promise<void>;
  close: () => Promise<void>;
}

/** Encrypted databases in a directory that is excluded from OS backups. */
export interface SqlDriver {
  hasDatabase: (name: string) => Promise<boolean>;
  /**
   * Creates a missing database. Rejects when `encryptionKey`, which is 64 hexadecimal digits, does
   * not open an existing one.
   */
  openDatabase: (name: string, encryptionKey: string) => Promise<SqlConnection>;
  /** The database must be closed. A missing one is not an error. */
  deleteDatabase: (name: string) => Promise<void>;
}
