import { documentSchema, type VaultDocument } from '@vault/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { DocumentRow } from '../../database/tables/records';
import { createNotFoundError } from '../../http/api-error';

function selectDocuments(database: Database, userId: string) {
  return database.selectFrom('documents').where('userId', '=', userId);
}

export function listDocuments(database: Database, userId: string): Promise<VaultDocument[]> {
  return selectDocuments(database, userId)
    .select(documentSchema.keyof().options)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

export async function countDocuments(database: Database, userId: string): Promise<number> {
  const { documentCount } = await selectDocuments(database, userId)
    .select(({ fn }) => fn.countAll().as('documentCount'))
    .executeTakeFirstOrThrow();
  return Number(documentCount);
}

export function findDocument(
  database: Database,
  userId: string,
  id: string,
): Promise<DocumentRow | undefined> {
  return selectDocuments(database, userId).selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getDocument(
  database: Database,
  userId: string,
  id: string,
): Promise<DocumentRow> {
  const document = await findDocument(database, userId, id);
  if (!document) throw createNotFoundError('document', id);
  return document;
}

/** Returns each document once, in the order of `ids`. Rejects with `not_found` if one is missing. */
export async function getDocuments(
  database: Database,
  userId: string,
  ids: string[],
): Promise<DocumentRow[]> {
  if (ids.length === 0) return [];
  const documents = await selectDocuments(database, userId)
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  return [...new Set(ids)].map((id) => {
    const document = documentsById.get(id);
    if (!document) throw createNotFoundError('document', id);
    return document;
  });
}

/** Rejects with `not_found` when `document.id` belongs to another account. */
export function insertDocument(
  database: Database,
  document: Insertable<Tables['documents']>,
): Promise<DocumentRow> {
  return database
    .insertInto('documents')
    .values(document)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('document', document.id));
}

export function updateDocument(
  database: Database,
  { id }: DocumentRow,
  changes: Updateable<Tables['documents']>,
): Promise<DocumentRow> {
  return database
    .updateTable('documents')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Foreign keys remove the document's link items and its reminder. */
export function deleteDocument(
  database: Database,
  userId: string,
  id: string,
): Promise<DocumentRow> {
  return database
    .deleteFrom('documents')
    .where((expression) => expression.and({ id, userId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('document', id));
}
