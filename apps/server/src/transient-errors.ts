import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { StorageError } from './storage/file-store';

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

// pg and Kysely give their own connection errors no code.
const CONNECTION_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Client was closed',
  'Connection terminated',
  'Postgres connection has been discarded',
  'timeout exceeded when trying to connect',
];

const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAY_MS = 300;

/** True if the database or the file store is unreachable, overloaded or full. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof StorageError) return true;
  if (error instanceof pg.DatabaseError) {
    return SQL_STATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  }
  if ('code' in error) return SYSTEM_ERROR_CODES.has(String(error.code));
  if (CONNECTION_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix))) return true;
  return isTransientError(error.cause);
}

export async function retryTransientErrors(operation: () => Promise<void>): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      await operation();
      return;
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isTransientError(error)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}
