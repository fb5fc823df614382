import type { Position } from '@vault/domain';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { createNotFoundError } from '../../http/api-error';

function selectPositions(database: Database, userId: string) {
  return database.selectFrom('positions').selectAll().where('userId', '=', userId);
}

export function listPositions(database: Database, userId: string): Promise<Position[]> {
  return selectPositions(database, userId).orderBy('startMonth', 'desc').orderBy('id').execute();
}

export function findPosition(
  database: Database,
  userId: string,
  id: string,
): Promise<Position | undefined> {
  return selectPositions(database, userId).where('id', '=', id).executeTakeFirst();
}

/** Rejects with `not_found` when `position.id` belongs to another account. */
export async function upsertPosition(
  database: Database,
  position: Insertable<Tables['positions']>,
): Promise<void> {
  await database
    .insertInto('positions')
    .values(position)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(position).where('positions.userId', '=', position.userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('position', position.id));
}

/** Foreign keys unlink the position's documents and remove it from links. */
export async function deletePosition(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('positions')
    .where((expression) => expression.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('position', id));
}
