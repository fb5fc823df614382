import { sql, type RawBuilder } from 'kysely';
import { DateTime } from 'luxon';
import type { Database, Tables } from '../../database/database';
import type { Dependencies } from '../../dependencies';

/** How long a request whose reply was lost can be repeated. Exceeds two idle session lifetimes. */
const REPLAY_RETENTION = { days: 400 };
const EVENT_RETENTION = { months: 12 };
const BATCH_ROW_COUNT = 5000;

export async function deleteExpiredRows({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const retentionStart = DateTime.fromJSDate(now).toUTC().minus(REPLAY_RETENTION).toJSDate();

  for (const table of ['oneTimeCodes', 'uploadTickets', 'sessions'] as const) {
    await deleteInBatches(database, table, sql`"expiresAt" <= ${now}`);
  }
  for (const table of ['idempotencyKeys', 'refreshTokens'] as const) {
    await deleteInBatches(database, table, sql`"createdAt" < ${retentionStart}`);
  }
  await deleteInBatches(database, 'rateLimits', sql`"expire" < ${now.getTime()}`);
}

export async function deleteExpiredEvents({ database, clock }: Dependencies): Promise<void> {
  const now = DateTime.fromJSDate(clock.getNow()).toUTC();
  const endedLinkIds = database
    .selectFrom('links')
    .select('id')
    .where(sql`least("expiresAt", "withdrawnAt")`, '<=', now.minus(EVENT_RETENTION).toJSDate());
  await deleteInBatches(database, 'accessEvents', sql`"linkId" in ${endedLinkIds}`);
}

/** Keeps each statement within the statement timeout, however many rows match. */
async function deleteInBatches(
  database: Database,
  table: keyof Tables,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const statement = sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where ${condition} limit ${BATCH_ROW_COUNT}
    ))
  `;
  for (;;) {
    const { numAffectedRows } = await statement.execute(database);
    if (Number(numAffectedRows) !== BATCH_ROW_COUNT) return;
  }
}
