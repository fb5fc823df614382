import type { VaultDocument } from '@vault/domain';
import type { MutationContext } from '../sync/mutation';
import { getReminderSchedule } from './reminder-schedule';
import {
  deleteReminder,
  listReminderSources,
  upsertReminders,
  type ReminderSource,
} from './reminders.repository';

/** Call after `document` is written. */
export async function scheduleReminder(
  context: MutationContext,
  { id, validUntil }: VaultDocument,
): Promise<void> {
  if (validUntil === null) return deleteReminder(context.transaction, id);
  const sources = await listReminderSources(context.transaction, { 'documents.id': id });
  return saveSchedules(context, sources);
}

/** Call after a change of the user's tier, `timeZone` or `sendReminderEmails`. */
export async function scheduleAllReminders(context: MutationContext): Promise<void> {
  const { transaction, user } = context;
  const sources = await listReminderSources(transaction, { 'documents.userId': user.id });
  return saveSchedules(context, sources);
}

function saveSchedules(
  { transaction, user, now }: MutationContext,
  sources: ReminderSource[],
): Promise<void> {
  const schedules = sources.map((source) => getReminderSchedule(user, source, now));
  return upsertReminders(transaction, schedules);
}
