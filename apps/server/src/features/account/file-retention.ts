import type { DataDependencies } from '../../dependencies';
import { createJobHandler, enqueueJob, type JobHandler, type JobType } from '../../jobs/job';
import { findUser } from '../users/users.repository';

/** Allows one file of 25 MB at 120 kbit/s. */
const MIN_RETENTION_MS = 30 * 60_000;

/**
 * Returns a function that postpones the deletion of the user's replaced and deleted files by at
 * least `MIN_RETENTION_MS`. It stores twice that time, so that most calls need no write.
 */
export function createFileRetainer(
  { clock, database }: DataDependencies,
  userId: string,
): () => Promise<void> {
  let retainedUntilMs = 0;

  return async function retainFiles() {
    const nowMs = clock.getNow().getTime();
    if (retainedUntilMs - nowMs >= MIN_RETENTION_MS) return;
    retainedUntilMs = nowMs + 2 * MIN_RETENTION_MS;
    await database
      .updateTable('users')
      .set({ filesRetainedUntil: new Date(retainedUntilMs) })
      .where('id', '=', userId)
      .execute();
  };
}

/** Like `createJobHandler`, but the job is postponed while the user's files are retained. */
export function createFileDeletionHandler<Payload extends { userId: string }>(
  { clock, database }: DataDependencies,
  jobType: JobType<Payload>,
  deleteFiles: (payload: Payload) => Promise<void>,
): JobHandler {
  return createJobHandler(jobType, async (payload) => {
    const retainedUntil = (await findUser(database, payload.userId))?.filesRetainedUntil;
    if (retainedUntil && new Date(retainedUntil) > clock.getNow()) {
      return enqueueJob(database, jobType, payload, { runAt: new Date(retainedUntil) });
    }
    return deleteFiles(payload);
  });
}
