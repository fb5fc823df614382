import {
  addDays,
  getCalendarDate,
  getNotifyAt,
  hasFeature,
  isExpired,
  isReminderDismissed,
  type CalendarDate,
} from '@vault/domain';
import type { UserRow } from '../../database/tables/accounts';
import { getEntitlement } from '../users/entitlement';
import type { ReminderSchedule, ReminderSource } from './reminders.repository';

/** Covers the conditions that can end with time alone, so the job checks them again. */
export function canEmailReminder(user: UserRow, validUntil: CalendarDate, now: Date): boolean {
  return (
    user.sendReminderEmails &&
    hasFeature(getEntitlement(user, now).tier, 'reminders') &&
    !isExpired(validUntil, getCalendarDate(now, user.timeZone))
  );
}

export function getReminderSchedule(
  user: UserRow,
  source: ReminderSource,
  now: Date,
): ReminderSchedule {
  const { documentId, validUntil, reminderLeadDays: leadDays } = source;
  const notifyAt = getNotifyAt(validUntil, leadDays, user.timeZone);
  const isDismissed = isReminderDismissed(source);
  const schedule = { documentId, userId: user.id, validUntil, leadDays, notifyAt, isDismissed };

  if (isDismissed || source.emailSentAt !== null || !canEmailReminder(user, validUntil, now)) {
    return { ...schedule, emailDueAt: null };
  }
  // An unrelated edit must not postpone an e-mail that is due or being retried.
  if (source.emailDueAt !== null && source.notifyAt === notifyAt.toISOString()) {
    return { ...schedule, emailDueAt: source.emailDueAt };
  }
  const emailDueAt = notifyAt >= now ? notifyAt : getLateEmailTime(validUntil, user.timeZone, now);
  return { ...schedule, emailDueAt };
}

/** Returns the next 09:00 in `timeZone`, or `now` if the certificate expires before that. */
function getLateEmailTime(validUntil: CalendarDate, timeZone: string, now: Date): Date {
  const today = getCalendarDate(now, timeZone);
  const nextTime = [today, addDays(today, 1)]
    .filter((date) => !isExpired(validUntil, date))
    .map((date) => getNotifyAt(date, 0, timeZone))
    .find((time) => time >= now);
  return nextTime ?? now;
}
