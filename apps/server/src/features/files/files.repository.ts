import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { DocumentRow, StoredTemplate, UploadTicketRow } from '../../database/tables/records';
import { createNotFoundError } from '../../http/api-error';
import type { StoredVersion } from './file-keys';

export async function insertUploadTicket(
  database: Database,
  ticket: Insertable<Tables['uploadTickets']>,
): Promise<void> {
  await database.insertInto('uploadTickets').values(ticket).execute();
}

export function deleteUnexpiredTicket(
  database: Database,
  userId: string,
  ticketHash: Buffer,
  now: Date,
): Promise<UploadTicketRow | undefined> {
  return database
    .deleteFrom('uploadTickets')
    .where((expression) => expression.and({ ticketHash, userId }))
    .where('expiresAt', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}

/** Sums `sizeBytes` over the owner's documents, without the given one. */
export async function sumOtherFileSizes(
  database: Database,
  { id, userId }: DocumentRow,
): Promise<number> {
  const { sizeBytes } = await database
    .selectFrom('documents')
    .select(({ fn }) => fn.sum('sizeBytes').as('sizeBytes'))
    .where('userId', '=', userId)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  return Number(sizeBytes);
}

export function listStoredVersions(database: Database, userId: string): Promise<StoredVersion[]> {
  return database
    .selectFrom('documents')
    .select(['userId', 'id', 'fileVersion', 'template'])
    .where('userId', '=', userId)
    .where('fileSha256', 'is not', null)
    .execute();
}

/** Never returns a version twice for one id, even after a deletion or a restore from backup. */
export async function allocateFileVersion(
  database: Database,
  { id, userId }: DocumentRow,
): Promise<number> {
  const { lastAllocatedFileVersion } = await database
    .updateTable('documents')
    .set({
      lastAllocatedFileVersion: sql`greatest(
        "lastAllocatedFileVersion" + 1,
        (select "minFileVersion" from "users" where "id" = ${userId}),
        (select "minFileVersion" from "serverState")
      )`,
    })
    .where((expression) => expression.and({ id, userId }))
    .returning('lastAllocatedFileVersion')
    .executeTakeFirstOrThrow(() => createNotFoundError('document', id));
  return lastAllocatedFileVersion;
}

export async function raiseMinFileVersion(
  database: Database,
  { userId, lastAllocatedFileVersion }: DocumentRow,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ minFileVersion: sql`greatest("minFileVersion", ${lastAllocatedFileVersion + 1})` })
    .where('id', '=', userId)
    .execute();
}

/** Resolves to `false` if the row has a template, or another file or redactions than `source`. */
export async function setMissingTemplate(
  database: Database,
  source: DocumentRow,
  template: StoredTemplate,
): Promise<boolean> {
  const { id, userId, fileVersion, fileSha256, redactions } = source;
  const { numUpdatedRows } = await database
    .updateTable('documents')
    .set({ template: JSON.stringify(template) })
    .where((expression) => expression.and({ id, userId, fileVersion, fileSha256, template: null }))
    .where(sql<boolean>`"redactions" = ${JSON.stringify(redactions)}::jsonb`)
    .executeTakeFirst();
  return numUpdatedRows === 1n;
}
