import { systemClock } from '@vault/domain';
import { createApp } from './app';
import { configSchema, parseSettings } from './config';
import { createDependencies } from './dependencies';
import { createLogger } from './logger';
import { createConfiguredVerifiers } from './receipts/configured-verifiers';
import { STORE_URLS } from './receipts/store-urls';
import { startServer } from './server';
import { exitWithError } from './startup-error';
import { createConfiguredFileStore } from './storage/configured-file-store';

async function main(): Promise<void> {
  const config = parseSettings(configSchema, process.env);
  const dependencies = await createDependencies({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL, process.stdout),
    fileStore: createConfiguredFileStore(process.env),
    receiptVerifiers: createConfiguredVerifiers(process.env, STORE_URLS, systemClock),
    pdfWorker: { workerUrl: new URL('pdf-worker.js', import.meta.url), execArgv: [] },
  });
  await startServer(await createApp(dependencies), dependencies);
}

await main().catch(exitWithError);
