import { randomUUID } from 'node:crypto';
import { addDays, getCalendarDate, getLinkExpiry } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { DataDependencies } from '../../dependencies';
import { deleteAccount } from '../account/deletion.service';
import { detachMissingFiles } from './missing-files';

const FILE_VERSION_EPOCH_MS = Date.UTC(2026, 0, 1);

interface RestoreOptions {
  /** Accounts that were deleted after the backup was taken. */
  deletedUserIds: string[];
  /** How many originals the operator accepts as lost. */
  confirmedCount: number;
}

/** Makes a restored database safe to serve. No instance may run meanwhile. Safe to repeat. */
export async function finishRestore(
  dependencies: DataDependencies,
  { deletedUserIds, confirmedCount }: RestoreOptions,
): Promise<{ missingFileCount: number }> {
  const { clock, database } = dependencies;
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    await expireAllLinks(transaction, now);
    await revokeAllCredentials(transaction);
    // The copy of the files can be older than a deletion that the database lists as complete.
    await transaction.updateTable('accountDeletions').set({ isComplete: false }).execute();
    await startDatabaseEpoch(transaction, now);
  });
  for (const userId of deletedUserIds) await deleteAccount(dependencies, userId);
  return { missingFileCount: await detachMissingFiles(dependencies, confirmedCount) };
}

/** The backup does not tell which links were withdrawn after it. */
async function expireAllLinks(transaction: Transaction, now: Date): Promise<void> {
  const lastDay = addDays(getCalendarDate(now, 'UTC'), -1);
  await transaction
    .updateTable('links')
    .set({ lastDay, expiresAt: getLinkExpiry(lastDay, 'UTC') })
    .where('withdrawnAt', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .execute();
}

/** Includes passwords, because the backup can hold one that was replaced after it leaked. */
async function revokeAllCredentials(transaction: Transaction): Promise<void> {
  for (const table of ['refreshTokens', 'sessions', 'oneTimeCodes', 'uploadTickets'] as const) {
    await transaction.deleteFrom(table).execute();
  }
  await transaction
    .updateTable('users')
    .set({ passwordHash: null })
    .where('passwordHash', 'is not', null)
    .execute();
}

/**
 * Phones, the store and later backups can hold file versions that the restored counters would
 * allocate again. `minFileVersion` counts seconds, so it exceeds all of them: the rate limit allows
 * less than one upload per second.
 */
async function startDatabaseEpoch(transaction: Transaction, now: Date): Promise<void> {
  const minFileVersion = Math.floor((now.getTime() - FILE_VERSION_EPOCH_MS) / 1000);
  await transaction
    .updateTable('serverState')
    .set({ databaseEpoch: randomUUID(), restoredAt: now, minFileVersion })
    .execute();
}
