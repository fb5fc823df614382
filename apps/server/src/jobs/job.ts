import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/database';

export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** A failed job is retried with backoff, and any job can run twice, so it must be idempotent. */
export interface JobHandler {
  name: string;
  /** A crontab pattern in UTC, for a job that runs on a schedule. */
  cronPattern?: string;
  runJob: (payload: unknown) => Promise<void>;
}

export function createJobHandler<Payload>(
  { name, payloadSchema }: JobType<Payload>,
  runJob: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name, runJob: (payload) => runJob(payloadSchema.parse(payload)) };
}

/** In a transaction, the job exists only if that commits. A `jobKey` replaces its pending job. */
export async function enqueueJob<Payload>(
  database: Database,
  { name }: JobType<Payload>,
  payload: Payload,
  options: { runAt?: Date; jobKey?: string } = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null}::timestamptz,
      job_key => ${options.jobKey ?? null}
    )
  `.execute(database);
}

export function countJobs(database: Database): Promise<{ dueCount: number; failedCount: number }> {
  return database
    .selectFrom(sql`graphile_worker.jobs`.as('jobs'))
    .select([
      sql<number>`count(*) filter (
        where run_at <= now() and locked_at is null and attempts < max_attempts
      )::integer`.as('dueCount'),
      sql<number>`count(last_error)::integer`.as('failedCount'),
    ])
    .executeTakeFirstOrThrow();
}
