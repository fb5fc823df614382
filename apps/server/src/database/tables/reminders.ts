import type { Timestamp } from './columns';

/** Derived from documents by `scheduleReminders`. */
interface RemindersTable {
  documentId: string;
  userId: string;
  validUntil: string;
  leadDays: number;
  notifyAt: Timestamp;
  isDismissed: boolean;
  emailSentAt: Timestamp | null;
}

export interface ReminderTables {
  reminders: RemindersTable;
}
