import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import BlobUtil from 'react-native-blob-util';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { SqlDriver } from '../sql';
import { deletePath } from './file-system';
import { formatRawKey } from './raw-key';
import { createSqlConnection } from './sql-connection';

const BUSY_TIMEOUT_MS = 30_000;
const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

async function getDatabasePath(name: string): Promise<string> {
  return `${await NativeVault.prepareDatabaseDirectory()}/${name}`;
}

export const sqlDriver: SqlDriver = {
  hasDatabase: async (name) => BlobUtil.fs.exists(await getDatabasePath(name)),
  async openDatabase(name, encryptionKey) {
    // op-sqlite would ignore the key and store plaintext without an error.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');

    const location = await NativeVault.prepareDatabaseDirectory();
    const database = open({ name, location, encryptionKey: formatRawKey(encryptionKey) });
    const connection = createSqlConnection(database);
    try {
      // After Android recreates the activity, the previous connection can still be committing.
      await connection.queryRows(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`, []);
      // SQLCipher detects a wrong key only on the first read.
      await connection.queryRows('SELECT count(*) FROM sqlite_master', []);
      // A plain fsync does not flush the drive's cache on iOS.
      await connection.queryRows('PRAGMA fullfsync = ON', []);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  },
  async deleteDatabase(name) {
    const path = await getDatabasePath(name);
    for (const suffix of DATABASE_FILE_SUFFIXES) await deletePath(path + suffix);
  },
};
