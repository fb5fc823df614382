import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { DELETE_ACCOUNT_FILES_JOB } from './account-job-types';

// A request that began before the deletion can write a file until it times out.
const MAX_REQUEST_DURATION_MS = 3600_000;

export function enqueueAccountFileDeletion(database: Database, userId: string): Promise<void> {
  const jobKey = `${DELETE_ACCOUNT_FILES_JOB.name}:${userId}`;
  return enqueueJob(database, DELETE_ACCOUNT_FILES_JOB, { userId }, { jobKey });
}

export async function deleteAccountFiles(
  { database, clock, fileStore }: Dependencies,
  userId: string,
): Promise<void> {
  const earliestRequestStart = new Date(clock.getNow().getTime() - MAX_REQUEST_DURATION_MS);
  await fileStore.deletePrefix(`${userId}/`);
  await database
    .updateTable('accountDeletions')
    .set({ isComplete: true })
    .where('userId', '=', userId)
    .where('deletedAt', '<=', earliestRequestStart.toISOString())
    .execute();
}

/** Covers files that were written late, and storage outages that outlast the queue's retries. */
export async function resumeAccountDeletions(database: Database): Promise<void> {
  const deletions = await database
    .selectFrom('accountDeletions')
    .select('userId')
    .where('isComplete', '=', false)
    .execute();
  for (const { userId } of deletions) await enqueueAccountFileDeletion(database, userId);
}
