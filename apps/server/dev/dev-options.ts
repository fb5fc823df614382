import type { Clock } from '@vault/domain';
import type { DestinationStream } from 'pino';
import { configSchema, parseSettings, type Environment } from '../src/config';
import type { EntryPointOptions } from '../src/dependencies';
import { createLogger } from '../src/logger';
import { createConfiguredFileStore } from '../src/storage/configured-file-store';
import { DEFAULT_DATABASE_URL } from './database';
import { createFakeReceiptVerifiers } from './fake-receipt-verifiers';

export const DEV_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  STORAGE_DIRECTORY: '.data/files',
  MASTER_KEYS: Buffer.alloc(32, 'development master key').toString('base64'),
  SECRET_KEY: Buffer.alloc(32, 'development secret key').toString('base64'),
  MAIL_FROM: 'Career Vault <no-reply@vault.example>',
  OPERATOR_NAME: 'Example Operator GmbH',
  OPERATOR_ADDRESS: 'Musterstraße 1, 28195 Bremen, Germany',
  OPERATOR_EMAIL: 'privacy@vault.example',
};

export function createDevOptions(
  environment: Environment,
  clock: Clock,
  logDestination: DestinationStream,
): EntryPointOptions {
  const settings = {
    ...DEV_ENVIRONMENT,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    ...environment,
  };
  const config = parseSettings(configSchema, settings);
  return {
    config,
    clock,
    logger: createLogger(config.LOG_LEVEL, logDestination),
    fileStore: createConfiguredFileStore(settings),
    receiptVerifiers: createFakeReceiptVerifiers(clock),
    pdfWorker: {
      workerUrl: new URL('../src/pdf/worker/main.ts', import.meta.url),
      execArgv: ['--import', 'tsx'],
    },
  };
}
