import type { Dependencies } from '../../dependencies';
import { runMutation } from '../sync/mutation';
import { lockUser } from '../users/users.repository';
import * as repository from './reminder-emails.repository';
import { createReminderMail } from './reminder-mail';
import { canEmailReminder } from './reminder-schedule';

const MAX_CONCURRENT_EMAIL_COUNT = 5;
// Longer than a send can take, so that no other instance repeats one that is in progress.
const MIN_RETRY_DELAY_MS = 5 * 60_000;
const MAX_RETRY_DELAY_MS = 6 * 3600_000;

/** Sends each user one e-mail about all their due reminders. Safe to run on several instances. */
export async function sendReminderEmails(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  for (;;) {
    const now = clock.getNow();
    const userIds = await repository.listDueUserIds(database, now, MAX_CONCURRENT_EMAIL_COUNT);
    const results = await Promise.allSettled(
      userIds.map((userId) => sendUserEmail(dependencies, userId, now)),
    );
    const failures = results.filter((result) => result.status === 'rejected');
    for (const failure of failures) {
      logger.error({ err: failure.reason }, 'Sending a reminder e-mail failed');
    }
    // Either nothing is due or SMTP is down. The next run continues with the remaining users.
    if (failures.length === userIds.length) return;
  }
}

async function sendUserEmail(dependencies: Dependencies, userId: string, now: Date): Promise<void> {
  const { user, reminders } = await claimDueReminders(dependencies, userId, now);
  if (reminders.length === 0) return;

  await dependencies.mailer.sendMail(user.email, createReminderMail(user.locale, reminders));
  await runMutation(dependencies, userId, (context) =>
    repository.recordSentEmail(context.transaction, reminders, context.now),
  );
}

/**
 * Schedules the retry before the attempt. That hides the reminders from other instances without
 * holding a lock during the send, and covers a crash as well as an SMTP error.
 */
function claimDueReminders({ database }: Dependencies, userId: string, now: Date) {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const due = await repository.listDueReminders(transaction, userId, now);
    const reminders = due.filter(({ validUntil }) => canEmailReminder(user, validUntil, now));
    const skipped = due.filter((reminder) => !reminders.includes(reminder));
    await repository.setNextAttempt(transaction, skipped, null);
    await repository.setNextAttempt(transaction, reminders, getRetryTime(reminders, now));
    return { user, reminders };
  });
}

function getRetryTime(reminders: repository.DueReminder[], now: Date): Date {
  const attemptCount = Math.max(0, ...reminders.map((reminder) => reminder.emailAttemptCount));
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return new Date(now.getTime() + delayMs);
}
