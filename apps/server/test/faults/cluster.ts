import pg from 'pg';
import { startFakeSmtpServer } from '../../dev/fake-smtp-server';
import type { Environment } from '../../src/config';
import { createTemporaryStorage } from '../temporary-storage';
import { startInstance } from './instance';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Instances that share a temporary database and a file store: S3 if `S3_ENDPOINT` is set. */
export async function startCluster(instanceCount: number, settings: Environment = {}) {
  const { databaseUrl, storageDirectory, deleteStorage } = await createTemporaryStorage();
  const databaseClient = new pg.Client(databaseUrl);
  await databaseClient.connect();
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

  async function stopCluster(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.stopProcess('SIGKILL')));
    await Promise.all([databaseClient.end(), smtpServer.close()]);
    await deleteStorage();
  }

  return { databaseClient, instances, smtpServer, getInstance, stop: stopCluster };
}
