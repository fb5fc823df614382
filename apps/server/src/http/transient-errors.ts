import pg from 'pg';
import { StorageError } from '../storage/file-store';

const SYSTEM_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  'EDQUOT',
  'EIO',
  'EMFILE',
  'ENOSPC',
  'EROFS',
]);

const SQL_STATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, during a failover
  '25P03', // idle_in_transaction_session_timeout
  '40', // transaction_rollback, such as a deadlock
  '53', // insufficient_resources
  '57', // operator_intervention, including statement_timeout
];

// pg gives its own connection errors no code.
const PG_CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** True if the database or the file store is unreachable, overloaded or full. */
export function isTransientError(error: Error): boolean {
  if (error instanceof StorageError) return true;
  if (error instanceof pg.DatabaseError) {
    return SQL_STATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  }
  if ('code' in error) return SYSTEM_ERROR_CODES.has(String(error.code));
  return PG_CONNECTION_ERROR_PATTERN.test(error.message);
}
