import type { CalendarDate } from '@vault/domain';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { LinkRow } from '../../database/tables/links';
import { createNotFoundError } from '../../http/api-error';

export interface LinkWithContents extends LinkRow {
  documentIds: string[];
  positionIds: string[];
}

export interface LinkExpiry {
  expiresAt: Date;
  lastDay: CalendarDate;
}

function selectLinks(database: Database, userId: string) {
  const documentIds = sql<string[]>`array(
    select "documentId" from "linkItems" where "linkId" = "links"."id" order by 1
  )`;
  const positionIds = sql<string[]>`array(
    select "positionId" from "linkPositions" where "linkId" = "links"."id" order by 1
  )`;
  return database
    .selectFrom('links')
    .selectAll()
    .select([documentIds.as('documentIds'), positionIds.as('positionIds')])
    .where('userId', '=', userId);
}

export function listLinks(database: Database, userId: string): Promise<LinkWithContents[]> {
  return selectLinks(database, userId).orderBy('createdAt', 'desc').orderBy('id').execute();
}

export function getLink(database: Database, userId: string, id: string): Promise<LinkWithContents> {
  return selectLinks(database, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('link', id));
}

/** Link ids are unique across all accounts. */
export async function hasLink(database: Database, id: string): Promise<boolean> {
  const rows = await database.selectFrom('links').select('id').where('id', '=', id).execute();
  return rows.length > 0;
}

export async function countUnwithdrawnLinks(database: Database, userId: string): Promise<number> {
  const { linkCount } = await database
    .selectFrom('links')
    .select(({ fn }) => fn.countAll().as('linkCount'))
    .where((expression) => expression.and({ userId, withdrawnAt: null }))
    .executeTakeFirstOrThrow();
  return Number(linkCount);
}

export async function insertLink(
  database: Database,
  link: Insertable<Tables['links']>,
): Promise<void> {
  await database.insertInto('links').values(link).execute();
}

export async function updateLink(
  database: Database,
  { id }: LinkRow,
  changes: Updateable<Tables['links']>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.updateTable('links').set(changes).where('id', '=', id).execute();
}

export async function setLinkExpiries(
  database: Database,
  expiries: (LinkExpiry & { id: string })[],
): Promise<void> {
  await sql`
    update "links" set "expiresAt" = "expiry"."expiresAt", "lastDay" = "expiry"."lastDay"
    from json_populate_recordset(null::"links", ${JSON.stringify(expiries)}) as "expiry"
    where "links"."id" = "expiry"."id"
  `.execute(database);
}
