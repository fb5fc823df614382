import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { DEFAULT_DATABASE_URL, withDatabaseName } from '../../dev/database';
import { isTransientError } from '../transient-errors';
import { createQueryPool } from './pool';

/** A pool of one connection through a TCP proxy, which the test can stall or close. */
async function createProxiedPool() {
  const url = new URL(
    withDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, 'postgres'),
  );
  const { host, port } = new pg.Client(url.href);
  const sockets: Socket[] = [];
  const proxy = createServer((client) => {
    const upstream = connect(port, host);
    for (const socket of [client, upstream]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const settings = { DATABASE_URL: url.href, DATABASE_POOL_SIZE: 1, DATABASE_TIMEOUT_SECONDS: 1 };
  const pool = createQueryPool(settings, pino({ level: 'silent' }));
  await pool.query('select 1');

  function closeProxy(): void {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  }
  function stallConnections(): void {
    for (const socket of sockets) socket.unpipe();
  }
  onTestFinished(() => pool.end().then(closeProxy));
  return { pool, closeProxy, stallConnections };
}

it('fails a statement that exceeds the timeout as transient', async () => {
  const { pool } = await createProxiedPool();

  await expect(pool.query('select pg_sleep(600)')).rejects.toSatisfy(isTransientError);
});

it('fails a query as transient when the server stops responding, and replaces its connection', async () => {
  const { pool, stallConnections } = await createProxiedPool();
  stallConnections();

  await expect(pool.query('select 1')).rejects.toSatisfy(isTransientError);
  await expect(pool.query('select 1')).resolves.toMatchObject({ rowCount: 1 });
});

it('fails queries on a lost and on a refused connection as transient', async () => {
  const { pool, closeProxy } = await createProxiedPool();
  closeProxy();

  await expect(pool.query('select 1')).rejects.toSatisfy(isTransientError);
  await expect(pool.query('select 1')).rejects.toSatisfy(isTransientError);
});

it('fails a query as transient when no connection becomes free', async () => {
  const { pool } = await createProxiedPool();
  const client = await pool.connect();
  onTestFinished(() => client.release());

  await expect(pool.query('select 1')).rejects.toSatisfy(isTransientError);
});
