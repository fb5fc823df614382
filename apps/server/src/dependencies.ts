import type { Clock } from '@vault/domain';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createKeyring, type Keyring } from './crypto/keyring';
import { createDatabase, createPool, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import { assertDatabaseReachable } from './database/reachability';
import { createConcurrencyLimiter, type ConcurrencyLimiter } from './http/concurrency-limiter';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import { migrateJobQueue } from './jobs/job-runner';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { PdfProcessor } from './pdf/pdf-processor';
import { createPdfProcessPool } from './pdf/process-pool';
import { createWatermarker, type Watermarker } from './pdf/watermark';
import type { ReceiptVerifiers } from './receipts/receipt-verifier';
import { createDirectoryFileStore } from './storage/directory-file-store';
import { createEncryptedFiles, type EncryptedFiles } from './storage/encrypted-files';
import type { FileStore } from './storage/file-store';

const PDF_LIMITS = { maxQueueLength: 64, timeoutMs: 30_000, maxMemoryBytes: 768 * 1024 * 1024 };

/** What differs between production, development and tests. */
export interface EntryPointOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  receiptVerifiers: ReceiptVerifiers;
  pdfWorker: { workerUrl: URL; execArgv: string[] };
}

export interface Dependencies extends Omit<EntryPointOptions, 'pdfWorker'> {
  concurrencyLimiter: ConcurrencyLimiter;
  database: Database;
  encryptedFiles: EncryptedFiles;
  fileStore: FileStore;
  keyring: Keyring;
  mailer: Mailer;
  pdfProcessor: PdfProcessor;
  pool: pg.Pool;
  rateLimiter: RateLimiter;
  watermarker: Watermarker;
}

/** Connects to the database, migrates it, and creates everything that the features use. */
export async function createDependencies({
  pdfWorker,
  ...options
}: EntryPointOptions): Promise<Dependencies> {
  const { config, logger } = options;
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  await assertDatabaseReachable(pool, config.DATABASE_URL);
  const database = createDatabase(pool);
  await migrateDatabase(database);
  await migrateJobQueue(pool, logger);

  const keyring = createKeyring(config.SECRET_KEY, config.MASTER_KEYS);
  const fileStore = createDirectoryFileStore(config.STORAGE_DIRECTORY);
  return {
    ...options,
    concurrencyLimiter: createConcurrencyLimiter(),
    database,
    encryptedFiles: createEncryptedFiles(fileStore, keyring),
    fileStore,
    keyring,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pdfProcessor: createPdfProcessPool({
      ...pdfWorker,
      ...PDF_LIMITS,
      processCount: config.PDF_PROCESS_COUNT,
    }),
    pool,
    rateLimiter: createRateLimiter(pool, keyring, config.RATE_LIMIT_MULTIPLIER),
    watermarker: createWatermarker(),
  };
}

export async function closeDependencies({ pdfProcessor, pool }: Dependencies): Promise<void> {
  await pdfProcessor.close();
  await pool.end();
}
