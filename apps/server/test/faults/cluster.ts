import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database';
import { startFakeSmtpServer } from '../../dev/fake-smtp-server';
import type { Environment } from '../../src/config';
import { createTemporaryDatabaseUrl } from '../server-process';
import { startInstance } from './instance';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Instances that share a temporary database and a file store: S3 if `S3_ENDPOINT` is set. */
export async function startCluster(instanceCount: number, settings: Environment = {}) {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const databaseClient = new pg.Client(databaseUrl);
  await databaseClient.connect();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'career-vault-test-'));
  const smtpServer = await startFakeSmtpServer();

  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: smtpServer.url,
    PDF_PROCESS_COUNT: '1',
    RATE_LIMIT_MULTIPLIER: '1000',
    LOG_LEVEL: 'error',
    ...settings,
  };
  const instances = await Promise.all(
    Array.from({ length: instanceCount }, () => startInstance(environment)),
  );

  function getInstance(index: number) {
    const instance = instances[index % instanceCount];
    if (!instance) throw new Error(`No instance for index ${index}`);
    return instance;
  }

  async function stop(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.stopProcess('SIGKILL')));
    await Promise.all([databaseClient.end(), smtpServer.close()]);
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  }

  return { databaseClient, instances, smtpServer, getInstance, stop };
}
