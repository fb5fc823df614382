import type { Clock } from '@vault/domain';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createKeyring, type Keyring } from './crypto/keyring';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createQueryPool } from './database/pool';
import { assertDatabaseReachable } from './database/reachability';
import {
  createConcurrencyLimiter,
  type ConcurrencyLimiter,
} from './concurrency/concurrency-limiter';
import { createMemoryBudget, type MemoryBudget } from './concurrency/memory-budget';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import { migrateJobQueue } from './jobs/job-runner';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { PdfProcessor } from './pdf/pdf-processor';
import { createPdfProcessPool } from './pdf/process-pool';
import { createWatermarker, type Watermarker } from './pdf/watermark';
import type { ReceiptVerifiers } from './receipts/receipt-verifier';
import { assertFileStoreReachable } from './storage/configured-file-store';
import { createEncryptedFiles, type EncryptedFiles } from './storage/encrypted-files';
import type { FileStore } from './storage/file-store';
import { retryTransientErrors } from './transient-errors';

const PDF_LIMITS = { maxQueueLength: 64, timeoutMs: 30_000, maxMemoryBytes: 768 * 1024 * 1024 };

interface DataOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  fileStore: FileStore;
}

/** What differs between production, development and tests. */
export interface EntryPointOptions extends DataOptions {
  receiptVerifiers: ReceiptVerifiers;
  pdfWorker: { workerUrl: URL; execArgv: string[] };
}

/** Access to the stored data, which is all that the operator's commands need. */
export interface DataDependencies extends DataOptions {
  database: Database;
  keyring: Keyring;
  pool: pg.Pool;
}

export interface Dependencies extends DataDependencies {
  concurrencyLimiter: ConcurrencyLimiter;
  encryptedFiles: EncryptedFiles;
  mailer: Mailer;
  memoryBudget: MemoryBudget;
  pdfProcessor: PdfProcessor;
  rateLimiter: RateLimiter;
  receiptVerifiers: ReceiptVerifiers;
  watermarker: Watermarker;
}

/** Connects to the database and migrates it. */
export async function createDataDependencies(options: DataOptions): Promise<DataDependencies> {
  const { config, logger, fileStore } = options;
  const pool = createQueryPool(config, logger);
  const database = createDatabase(pool);
  await retryTransientErrors(async () => {
    await assertDatabaseReachable(pool, config.DATABASE_URL);
    await migrateDatabase(database);
    await migrateJobQueue(pool, logger);
  });
  await assertFileStoreReachable(fileStore);

  const keyring = createKeyring(config.SECRET_KEY, config.MASTER_KEYS);
  return { ...options, database, keyring, pool };
}

export async function createDependencies({
  pdfWorker,
  receiptVerifiers,
  ...options
}: EntryPointOptions): Promise<Dependencies> {
  const dataDependencies = await createDataDependencies(options);
  const { config, fileStore, keyring, pool } = dataDependencies;
  return {
    ...dataDependencies,
    concurrencyLimiter: createConcurrencyLimiter(),
    encryptedFiles: createEncryptedFiles(fileStore, keyring),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    memoryBudget: createMemoryBudget(config.PDF_BUFFER_MEBIBYTES * 1024 * 1024),
    pdfProcessor: createPdfProcessPool({
      ...pdfWorker,
      ...PDF_LIMITS,
      processCount: config.PDF_PROCESS_COUNT,
    }),
    rateLimiter: createRateLimiter(pool, keyring, config.RATE_LIMIT_MULTIPLIER),
    receiptVerifiers,
    watermarker: createWatermarker(),
  };
}

export async function closeDependencies({ pdfProcessor, pool }: Dependencies): Promise<void> {
  await pdfProcessor.close();
  await pool.end();
}
