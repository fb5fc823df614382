import {
  addMonths,
  compareIsoStrings,
  getExpiringThreshold,
  isExpired,
  isReminderDismissed,
  type CalendarDate,
  type VaultDocument,
} from '@vault/domain';

// `longExpired` is separate, so that a scanned backlog does not precede the next expiry.
const GROUP_NAMES = ['expired', 'expiring', 'later', 'longExpired', 'dismissed'] as const;
const LONG_EXPIRED_MONTH_COUNT = 12;

export type Certificate = VaultDocument & { validUntil: CalendarDate };

interface ReminderGroup {
  name: (typeof GROUP_NAMES)[number];
  certificates: Certificate[];
}

function hasValidUntil(document: VaultDocument): document is Certificate {
  return document.validUntil !== null;
}

/** Returns the non-empty groups, each sorted by days left. */
export function groupReminders(documents: VaultDocument[], today: CalendarDate): ReminderGroup[] {
  const expiringThreshold = getExpiringThreshold(today);
  const longExpiredThreshold = addMonths(today, -LONG_EXPIRED_MONTH_COUNT);
  const certificates = documents
    .filter(hasValidUntil)
    .sort((left, right) => compareIsoStrings(left.validUntil, right.validUntil));

  function getGroupName(certificate: Certificate): ReminderGroup['name'] {
    if (isReminderDismissed(certificate)) return 'dismissed';
    if (certificate.validUntil < longExpiredThreshold) return 'longExpired';
    if (isExpired(certificate.validUntil, today)) return 'expired';
    return certificate.validUntil <= expiringThreshold ? 'expiring' : 'later';
  }

  return GROUP_NAMES.map((name) => ({
    name,
    certificates: certificates.filter((certificate) => getGroupName(certificate) === name),
  })).filter((group) => group.certificates.length > 0);
}
