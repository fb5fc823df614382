import type { Reminder } from '@vault/domain';
import type { Insertable, NotNull } from 'kysely';
import type { Database, Tables } from '../../database/database';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const UPSERT_BATCH_SIZE = 5000;

export type ReminderSchedule = Insertable<Tables['reminders']>;
export type ReminderSource = Awaited<ReturnType<typeof listReminderSources>>[number];

/** Returns the matching documents that expire, each with its stored reminder if it has one. */
export function listReminderSources(
  database: Database,
  filter: { 'documents.id': string } | { 'documents.userId': string },
) {
  return database
    .selectFrom('documents')
    .leftJoin('reminders', 'reminders.documentId', 'documents.id')
    .leftJoin('reminderEmails', (join) =>
      join
        .onRef('reminderEmails.documentId', '=', 'documents.id')
        .onRef('reminderEmails.validUntil', '=', 'documents.validUntil'),
    )
    .select(['documents.id as documentId', 'documents.validUntil'])
    .select(['reminderLeadDays', 'reminderDismissedFor'])
    .select(['notifyAt', 'emailDueAt', 'sentAt as emailSentAt'])
    .where((expression) => expression.and(filter))
    .where('documents.validUntil', 'is not', null)
    .$narrowType<{ validUntil: NotNull }>()
    .execute();
}

export async function upsertReminders(
  database: Database,
  schedules: ReminderSchedule[],
): Promise<void> {
  for (let offset = 0; offset < schedules.length; offset += UPSERT_BATCH_SIZE) {
    await database
      .insertInto('reminders')
      .values(schedules.slice(offset, offset + UPSERT_BATCH_SIZE))
      .onConflict((conflict) =>
        conflict.column('documentId').doUpdateSet((expression) => ({
          validUntil: expression.ref('excluded.validUntil'),
          leadDays: expression.ref('excluded.leadDays'),
          notifyAt: expression.ref('excluded.notifyAt'),
          isDismissed: expression.ref('excluded.isDismissed'),
          emailDueAt: expression.ref('excluded.emailDueAt'),
          emailAttemptCount: 0,
        })),
      )
      .execute();
  }
}

export async function deleteReminder(database: Database, documentId: string): Promise<void> {
  await database.deleteFrom('reminders').where('documentId', '=', documentId).execute();
}

export function listReminders(database: Database, userId: string): Promise<Reminder[]> {
  return database
    .selectFrom('reminders')
    .leftJoin('reminderEmails', (join) =>
      join
        .onRef('reminderEmails.documentId', '=', 'reminders.documentId')
        .onRef('reminderEmails.validUntil', '=', 'reminders.validUntil'),
    )
    .select((expression) => [
      'reminders.documentId as id',
      'reminders.documentId',
      'leadDays',
      'notifyAt',
      'sentAt as emailSentAt',
      expression
        .case()
        .when('isDismissed', '=', true)
        .then('dismissed' as const)
        .when('sentAt', 'is not', null)
        .then('sent' as const)
        .else('scheduled' as const)
        .end()
        .as('state'),
    ])
    .where('userId', '=', userId)
    .orderBy('notifyAt')
    .orderBy('reminders.documentId')
    .execute();
}
