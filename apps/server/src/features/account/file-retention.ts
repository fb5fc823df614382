import type { UserRow } from '../../database/tables/accounts';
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

/** Returns `null` unless the user's files are retained at `now`. */
export function findRetentionEnd({ filesRetainedUntil }: UserRow, now: Date): Date | null {
  if (!filesRetainedUntil) return null;
  const retentionEnd = new Date(filesRetainedUntil);
  return retentionEnd > now ? retentionEnd : null;
}

/** Like `createJobHandler`, but the job is postponed while the user's files are retained. */
export function createFileDeletionHandler<Payload extends { userId: string }>(
  { clock, database }: DataDependencies,
  jobType: JobType<Payload>,
  deleteFiles: (payload: Payload) => Promise<void>,
): JobHandler {
  return createJobHandler(jobType, async (payload) => {
    const user = await findUser(database, payload.userId);
    const retentionEnd = user && findRetentionEnd(user, clock.getNow());
    if (retentionEnd) return enqueueJob(database, jobType, payload, { runAt: retentionEnd });
    return deleteFiles(payload);
  });
}
