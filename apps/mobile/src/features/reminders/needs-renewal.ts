import {
  getExpiringThreshold,
  isReminderDismissed,
  type CalendarDate,
  type VaultDocument,
} from '@vault/domain';

/** Whether the document is expiring or expired, and was neither renewed nor dismissed. */
export function needsRenewal(
  document: Pick<VaultDocument, 'validUntil' | 'reminderDismissedFor'>,
  today: CalendarDate,
): boolean {
  if (document.validUntil === null || isReminderDismissed(document)) return false;
  return document.validUntil <= getExpiringThreshold(today);
}
