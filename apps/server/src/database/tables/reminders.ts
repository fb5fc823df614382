import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

/** Derived from a document and its owner by `getReminderSchedule`. */
interface RemindersTable {
  documentId: string;
  userId: string;
  validUntil: string;
  leadDays: number;
  notifyAt: Timestamp;
  isDismissed: boolean;
  /** The next attempt to send. `null` when no e-mail is pending, which keeps its index small. */
  emailDueAt: Timestamp | null;
  emailAttemptCount: Generated<number>;
}

export interface ReminderTables {
  reminders: RemindersTable;
  /** Outlives a change of `validUntil`, so that returning to a date does not repeat its e-mail. */
  reminderEmails: { documentId: string; validUntil: string; sentAt: Timestamp };
}
