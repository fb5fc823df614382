import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { toIsoTimestamp } from './timestamp';

const CONNECTION_TIMEOUT_MS = 5000;
/** Lets PostgreSQL report its own timeout before the client closes the connection. */
const SOCKET_TIMEOUT_MARGIN_MS = 2000;
const JOB_QUEUE_POOL_SIZE = 3;

type PoolSettings = Pick<
  Config,
  'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'DATABASE_TIMEOUT_SECONDS'
>;

export function createQueryPool(settings: PoolSettings, logger: Logger): pg.Pool {
  const socketTimeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000 + SOCKET_TIMEOUT_MARGIN_MS;
  const types = new pg.TypeOverrides();
  // pg's default parser turns a DATE into a local Date, which shifts the day.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoTimestamp);

  return createPool(settings, logger, {
    max: settings.DATABASE_POOL_SIZE,
    types,
    // Detects a server that stopped responding. pg's query_timeout would return the connection to
    // the pool with its transaction still open.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(socketTimeoutMs, () => socket.destroy());
    },
  });
}

/** Has no socket timeout, because one of its connections only waits for notifications. */
export function createJobQueuePool(settings: PoolSettings, logger: Logger): pg.Pool {
  return createPool(settings, logger, {
    max: JOB_QUEUE_POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
}

function createPool(settings: PoolSettings, logger: Logger, options: pg.PoolConfig): pg.Pool {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // Releases the locks of an instance that became unreachable during a transaction.
    idle_in_transaction_session_timeout: timeoutMs,
    // The type parsers depend on these formats, whatever the database's defaults are.
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    ...options,
  });

  // Without these listeners a dropped connection, idle or checked out, ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
