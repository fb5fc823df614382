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

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    if (level === 'warning') logger.warn(message);
  });
}

export function migrateJobQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}

export function startJobRunner(
  pool: pg.Pool,
  logger: Logger,
  handlers: JobHandler[],
): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers.map(({ name, runJob }) => [name, runJob])),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, cronPattern }) =>
        cronPattern ? [{ task: name, match: cronPattern }] : [],
      ),
    ),
  });
}
