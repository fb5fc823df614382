import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach } from 'vitest';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  withDatabaseName,
} from '../dev/database';
import { createDevOptions } from '../dev/dev-options';
import { startFakeSmtpServer } from '../dev/fake-smtp-server';
import { createApp } from '../src/app';
import type { Environment } from '../src/config';
import { closeDependencies, createDependencies, type Dependencies } from '../src/dependencies';
import { createFakeClock } from './fake-clock';

export const TEST_START_TIME = '2027-01-07T11:00:00.000Z';

interface TestServerOptions {
  environment?: Environment;
  /** Fills the empty database and storage directory before the server opens them. */
  prepareData?: (environment: { DATABASE_URL: string; STORAGE_DIRECTORY: string }) => Promise<void>;
  overrideDependencies?: (dependencies: Dependencies) => Partial<Dependencies>;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/**
 * Call at the top level of a test file. The server has its own database and storage directory. Each
 * test starts at `TEST_START_TIME` with unused rate limits. Jobs run only through `runDueJobs`.
 */
export async function createTestServer(options: TestServerOptions = {}) {
  const databaseUrl = withDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `career_vault_test_${randomUUID()}`,
  );
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'career-vault-test-'));
  const smtpServer = await startFakeSmtpServer();
  const clock = createFakeClock(TEST_START_TIME);
  const logLines: string[] = [];
  const environment = {
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    // Pooled, because smtp-server delays the greeting of each connection by 100 ms.
    SMTP_URL: `${smtpServer.url}?pool=true`,
    PDF_PROCESS_COUNT: '1',
    ...options.environment,
  };

  await createDatabaseIfMissing(databaseUrl);
  await options.prepareData?.(environment);
  const realDependencies = await createDependencies(
    createDevOptions(environment, clock, { write: (line) => logLines.push(line) }),
  );
  const dependencies = { ...realDependencies, ...options.overrideDependencies?.(realDependencies) };
  const app = await createApp(dependencies);

  beforeEach(async () => {
    clock.setNow(TEST_START_TIME);
    await dependencies.database.deleteFrom('rateLimits').execute();
  });

  afterAll(async () => {
    await app.close();
    await closeDependencies(realDependencies);
    await smtpServer.close();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  });

  return { app, clock, dependencies, environment, logLines, smtpServer, storageDirectory };
}
