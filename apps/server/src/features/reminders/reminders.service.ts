import { getNotifyAt, isReminderDismissed, type Reminder, type VaultDocument } from '@vault/domain';
import type { Database } from '../../database/database';
import { listDocuments } from '../documents/documents.repository';
import type { MutationContext } from '../sync/mutation';

export async function scheduleReminder(
  { transaction, user }: MutationContext,
  document: VaultDocument,
): Promise<void> {
  const { id: documentId, validUntil, reminderLeadDays: leadDays } = document;
  if (validUntil === null) {
    await transaction.deleteFrom('reminders').where('documentId', '=', documentId).execute();
    return;
  }

  const notifyAt = getNotifyAt(validUntil, leadDays, user.timeZone);
  const schedule = { validUntil, leadDays, notifyAt, isDismissed: isReminderDismissed(document) };
  await transaction
    .insertInto('reminders')
    .values({ documentId, userId: user.id, ...schedule })
    .onConflict((conflict) => conflict.column('documentId').doUpdateSet(schedule))
    .execute();
}

export async function scheduleAllReminders(context: MutationContext): Promise<void> {
  for (const document of await listDocuments(context.transaction, context.user.id)) {
    if (document.validUntil !== null) await scheduleReminder(context, document);
  }
}

export async function listReminders(database: Database, userId: string): Promise<Reminder[]> {
  return database
    .selectFrom('reminders')
    .select((expression) => [
      'documentId as id',
      'documentId',
      'leadDays',
      'notifyAt',
      'emailSentAt',
      expression
        .case()
        .when('isDismissed', '=', true)
        .then('dismissed' as const)
        .when('emailSentAt', 'is not', null)
        .then('sent' as const)
        .else('scheduled' as const)
        .end()
        .as('state'),
    ])
    .where('userId', '=', userId)
    .orderBy('notifyAt')
    .execute();
}
