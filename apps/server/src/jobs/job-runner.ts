import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { JobHandler } from './job';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
/** The next scheduled run does the same work, so further retries would only accumulate. */
const CRON_OPTIONS = { maxAttempts: 3, backfillPeriod: 0 };

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    if (level === 'warning') logger.warn(message);
  });
}

export function migrateJobQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}

/** Runs jobs until `signal` aborts, then finishes those in progress. */
export async function runJobs(
  pool: pg.Pool,
  logger: Logger,
  handlers: JobHandler[],
  signal: AbortSignal,
): Promise<void> {
  const abort = once(signal, 'abort').then(() => true);
  // A runner stops by itself when a database failure keeps it from recording a job's result.
  while (!signal.aborted) {
    try {
      const runner = await startRunner(pool, logger, handlers);
      const isAborted = await Promise.race([abort, runner.promise.then(() => false)]);
      if (isAborted) await runner.stop();
    } catch (error) {
      logger.error({ err: error }, 'The job runner failed');
      await sleep(RESTART_DELAY_MS);
    }
  }
}

function startRunner(pool: pg.Pool, logger: Logger, handlers: JobHandler[]): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(handlers.map(({ name, runJob }) => [name, runJob])),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, cronPattern }) =>
        cronPattern ? [{ task: name, match: cronPattern, options: CRON_OPTIONS }] : [],
      ),
    ),
  });
}
