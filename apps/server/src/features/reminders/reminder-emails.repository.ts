import { sql } from 'kysely';
import type { Database } from '../../database/database';

export type DueReminder = Awaited<ReturnType<typeof listDueReminders>>[number];

/** Returns the owners of the `maxReminderCount` reminders that have been due longest. */
export async function listDueUserIds(
  database: Database,
  now: Date,
  maxReminderCount: number,
): Promise<string[]> {
  const reminders = await database
    .selectFrom('reminders')
    .select('userId')
    .where('emailDueAt', '<=', now.toISOString())
    .orderBy('emailDueAt')
    .limit(maxReminderCount)
    .execute();
  return [...new Set(reminders.map(({ userId }) => userId))];
}

export function listDueReminders(database: Database, userId: string, now: Date) {
  return database
    .selectFrom('reminders')
    .innerJoin('documents', 'documents.id', 'reminders.documentId')
    .select(['documentId', 'reminders.validUntil', 'emailAttemptCount'])
    .select(['title', 'isPrivate', 'category'])
    .where('reminders.userId', '=', userId)
    .where('emailDueAt', '<=', now.toISOString())
    .orderBy('reminders.validUntil')
    .orderBy('title')
    .execute();
}

/** Counts an attempt and sets the next one. `null` takes `reminders` out of the job's index. */
export async function setNextAttempt(
  database: Database,
  reminders: DueReminder[],
  emailDueAt: Date | null,
): Promise<void> {
  if (reminders.length === 0) return;
  const documentIds = reminders.map(({ documentId }) => documentId);
  await database
    .updateTable('reminders')
    .set((expression) => ({
      emailDueAt,
      emailAttemptCount: expression('emailAttemptCount', '+', 1),
    }))
    .where('documentId', 'in', documentIds)
    .execute();
}

/** Skips a document that was deleted during the send, and leaves a new date's e-mail pending. */
export async function recordSentEmail(
  database: Database,
  reminders: DueReminder[],
  sentAt: Date,
): Promise<void> {
  await sql`
    with "sent" as (
      select * from unnest(
        ${reminders.map(({ documentId }) => documentId)}::uuid[],
        ${reminders.map(({ validUntil }) => validUntil)}::date[]
      ) as "sent" ("documentId", "validUntil")
    ), "recorded" as (
      insert into "reminderEmails" ("documentId", "validUntil", "sentAt")
      select "documentId", "sent"."validUntil", ${sentAt}
      from "sent" join "documents" on "documents"."id" = "documentId"
      on conflict do nothing
    )
    update "reminders" set "emailDueAt" = null
    where ("documentId", "validUntil") in (select * from "sent")
  `.execute(database);
}
