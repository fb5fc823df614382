import { z } from 'zod';
import { addDays, getInstantAtHour, type CalendarDate } from '../calendar/calendar';
import type { VaultDocument } from '../documents/document';

const NOTIFICATION_HOUR = 9;
const EXPIRING_WITHIN_DAYS = 90;

/** Derived from a document on the paid tier, and changed by patching that document. */
export const reminderSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  leadDays: z.number(),
  notifyAt: z.string(),
  state: z.enum(['scheduled', 'sent', 'dismissed']),
  emailSentAt: z.string().nullable(),
});

export type Reminder = z.infer<typeof reminderSchema>;

export function getNotifyAt(validUntil: CalendarDate, leadDays: number, timeZone: string): Date {
  return getInstantAtHour(addDays(validUntil, -leadDays), NOTIFICATION_HOUR, timeZone);
}

export function isReminderDismissed(
  document: Pick<VaultDocument, 'validUntil' | 'reminderDismissedFor'>,
): boolean {
  return document.validUntil !== null && document.reminderDismissedFor === document.validUntil;
}

/** A certificate is valid through its last day. */
export function isExpired(validUntil: CalendarDate, today: CalendarDate): boolean {
  return validUntil < today;
}

/** A certificate counts as expiring when its `validUntil` is on or before the returned date. */
export function getExpiringThreshold(today: CalendarDate): CalendarDate {
  return addDays(today, EXPIRING_WITHIN_DAYS);
}
