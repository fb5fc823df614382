import { sql } from 'kysely';
import { createJobHandlers } from '../src/job-handlers';
import type { TestServer } from './test-server';

export async function runJob(server: TestServer, name: string, payload?: unknown): Promise<void> {
  const handler = createJobHandlers(server.dependencies).find(
    (candidate) => candidate.name === name,
  );
  if (!handler) throw new Error(`No job handler with name ${name}`);
  await handler.runJob(payload);
}

/**
 * Runs the jobs that are due by the fake clock, and those without a `runAt`, whose `run_at` is the
 * real time of their enqueueing. Rejects if one fails.
 */
export async function runDueJobs(server: TestServer): Promise<void> {
  const { rows } = await sql<{ name: string; payload: unknown }>`
    delete from graphile_worker._private_jobs as job
    using graphile_worker._private_tasks as task
    where task.id = job.task_id
      and (job.run_at <= ${server.clock.getNow()} or job.run_at = job.updated_at)
    returning task.identifier as name, job.payload
  `.execute(server.dependencies.database);
  for (const { name, payload } of rows) await runJob(server, name, payload);
}
