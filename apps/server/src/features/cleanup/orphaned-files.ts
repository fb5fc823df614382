import { idSchema } from '@vault/domain';
import type { Database } from '../../database/database';
import type { DataDependencies } from '../../dependencies';
import { StartupError } from '../../startup-error';
import { findRetentionEnd } from '../account/file-retention';
import { listReferencedKeys } from '../files/file-keys';
import { listStoredVersions } from '../files/files.repository';
import { findUser } from '../users/users.repository';

const ORPHAN_RETENTION_MS = 7 * 24 * 3600_000;
// Crashes leave few orphans. More than both limits suggest an outdated copy of the database.
const MAX_ORPHAN_COUNT = 10;
const MAX_ORPHAN_RATIO = 0.01;

/**
 * Deletes the files older than 7 days to which no document refers, and returns their count. An
 * implausible count is refused unless it is at most `confirmedCount`.
 */
export async function deleteOrphanedFiles(
  dependencies: DataDependencies,
  { confirmedCount }: { confirmedCount: number },
): Promise<number> {
  const { clock, database, fileStore } = dependencies;
  const cutoff = new Date(clock.getNow().getTime() - ORPHAN_RETENTION_MS);
  // A restore orphans files of any age.
  if (await wasRestoredAfter(database, cutoff)) return 0;

  const { orphanKeys, fileCount } = await findOrphans(dependencies, '', cutoff);
  const orphanCount = orphanKeys.length;
  if (orphanCount > Math.max(MAX_ORPHAN_COUNT, MAX_ORPHAN_RATIO * fileCount, confirmedCount)) {
    throw new StartupError(
      `orphanCount ${orphanCount} is implausible for fileCount ${fileCount}, so nothing was ` +
        `deleted. If the database is current, run: admin.js delete-orphans --confirm ${orphanCount}`,
    );
  }

  let deletedCount = 0;
  for (const key of orphanKeys) {
    // The scan can take hours, and an outdated database allocates the versions of orphans again.
    const directory = key.slice(0, key.lastIndexOf('/') + 1);
    const current = await findOrphans(dependencies, directory, cutoff);
    if (!current.orphanKeys.includes(key)) continue;
    await fileStore.deleteFile(key);
    deletedCount += 1;
  }
  return deletedCount;
}

async function wasRestoredAfter(database: Database, time: Date): Promise<boolean> {
  const { restoredAt } = await database
    .selectFrom('serverState')
    .select('restoredAt')
    .executeTakeFirstOrThrow();
  return restoredAt !== null && new Date(restoredAt) > time;
}

/** A file of an unknown account is no orphan, so an empty or foreign database finds none. */
async function findOrphans(dependencies: DataDependencies, prefix: string, cutoff: Date) {
  const orphanKeys: string[] = [];
  let fileCount = 0;
  let previousUserId: string | undefined;
  let referencedKeys: Set<string> | null = null;

  for await (const { key, modifiedAt } of dependencies.fileStore.listFiles(prefix)) {
    const [userId = ''] = key.split('/');
    if (userId !== previousUserId) referencedKeys = await findReferencedKeys(dependencies, userId);
    previousUserId = userId;
    fileCount += 1;
    if (referencedKeys && !referencedKeys.has(key) && modifiedAt <= cutoff) orphanKeys.push(key);
  }
  return { orphanKeys, fileCount };
}

/** Resolves to `null` if `userId` names no account, or one whose files an export retains. */
async function findReferencedKeys(
  { clock, database }: DataDependencies,
  userId: string,
): Promise<Set<string> | null> {
  if (!idSchema.safeParse(userId).success) return null;
  const user = await findUser(database, userId);
  if (!user || findRetentionEnd(user, clock.getNow())) return null;
  return new Set((await listStoredVersions(database, userId)).flatMap(listReferencedKeys));
}
