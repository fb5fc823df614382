import { afterAll, beforeEach } from 'vitest';
import { createDevOptions } from '../dev/dev-options';
import { startFakeSmtpServer } from '../dev/fake-smtp-server';
import { createApp } from '../src/app';
import type { Environment } from '../src/config';
import { closeDependencies, createDependencies, type Dependencies } from '../src/dependencies';
import { createFakeClock } from './fake-clock';
import { createTemporaryStorage } from './temporary-storage';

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
  const { databaseUrl, storageDirectory, deleteStorage } = await createTemporaryStorage();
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
    await deleteStorage();
  });

  return { app, clock, dependencies, environment, logLines, smtpServer, storageDirectory };
}
