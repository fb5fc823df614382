import type { AccessAction, AccessEvent, AccessEventPage } from '@vault/domain';
import { CompiledQuery, sql } from 'kysely';
import type pg from 'pg';
import type { Database } from '../../database/database';
import { PAGE_QUERY_LIMIT, toKeysetPage } from './keyset-page';

export const VISITOR_LABEL_PREFIX = 'Visitor ';

export interface NewAccessEvent {
  action: AccessAction;
  documentId: string | null;
  at: Date;
  /** `null` for a new visitor, who gets the link's next number. */
  visitorNumber: number | null;
  viewerLabel: string | null;
}

/** The query locks the link's activity row, and creates it if it is missing. */
export function buildVisitorCountIncrement(database: Database, linkId: string, increment: number) {
  return database
    .insertInto('linkActivity')
    .values({ linkId, visitorCount: increment })
    .onConflict((conflict) =>
      conflict.column('linkId').doUpdateSet((expression) => ({
        visitorCount: expression('linkActivity.visitorCount', '+', increment),
      })),
    )
    .returningAll();
}

const INSERT_EVENTS_SQL = `
  with "activity" as (
    insert into "linkActivity" ("linkId", "visitorCount") values ($1, $2)
    on conflict ("linkId") do update set "visitorCount" = "linkActivity"."visitorCount" + $2
    returning "visitorCount"
  ), "inserted" as (
    insert into "accessEvents" ("linkId", "documentId", "action", "at", "viewerLabel", "visitorNumber")
    select $1, "documentId", "action", "at", "viewerLabel", coalesce(
      "visitorNumber",
      "visitorCount" - $2 + count(*) filter (where "visitorNumber" is null) over (order by "ordinality")
    )
    from "activity", json_populate_recordset(null::"accessEvents", $3) with ordinality
    order by "ordinality"
    returning "id", "visitorNumber"
  )
  select "visitorNumber" from "inserted" order by "id"
`;

function getInsertValues(linkId: string, events: NewAccessEvent[]): unknown[] {
  const newVisitorCount = events.filter(({ visitorNumber }) => visitorNumber === null).length;
  return [linkId, newVisitorCount, JSON.stringify(events)];
}

export async function insertAccessEvents(
  database: Database,
  linkId: string,
  events: NewAccessEvent[],
): Promise<void> {
  await database.executeQuery(
    CompiledQuery.raw(INSERT_EVENTS_SQL, getInsertValues(linkId, events)),
  );
}

/**
 * Like `insertAccessEvents`, but in its own transaction and as a prepared statement, which Kysely
 * cannot name. Returns the visitor number of each event, in the order of `events`.
 */
export async function commitAccessEvents(
  pool: pg.Pool,
  linkId: string,
  events: NewAccessEvent[],
): Promise<number[]> {
  const { rows } = await pool.query<{ visitorNumber: number }>({
    name: 'insertAccessEvents',
    text: INSERT_EVENTS_SQL,
    values: getInsertValues(linkId, events),
  });
  return rows.map(({ visitorNumber }) => visitorNumber);
}

function selectAccessEvents(database: Database) {
  const viewerLabel = sql<string>`coalesce(
    (
      select "contactLabel" from "fairVisitors"
      where "linkId" = "event"."linkId" and "visitorNumber" = "event"."visitorNumber"
    ),
    "viewerLabel",
    ${VISITOR_LABEL_PREFIX} || "visitorNumber"
  )`;
  return database
    .selectFrom('accessEvents as event')
    .select(['id', 'linkId', 'documentId', 'action', 'at', 'visitorNumber'])
    .select(viewerLabel.as('viewerLabel'))
    .orderBy('id', 'desc');
}

export async function getAccessEventPage(
  database: Database,
  linkId: string,
  cursor: string | undefined,
): Promise<AccessEventPage> {
  let query = selectAccessEvents(database).where('linkId', '=', linkId).limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined) query = query.where('id', '<', cursor);
  return toKeysetPage(await query.execute(), ({ id }) => id);
}

/** Yields the events of all the user's links, and holds only one page of them in memory. */
export async function* iterateUserAccessEvents(
  database: Database,
  userId: string,
): AsyncGenerator<AccessEvent> {
  const links = database.selectFrom('links').select('id').where('userId', '=', userId);
  for (const link of await links.orderBy('createdAt', 'desc').execute()) {
    let cursor: string | undefined;
    do {
      const page = await getAccessEventPage(database, link.id, cursor);
      yield* page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }
}
