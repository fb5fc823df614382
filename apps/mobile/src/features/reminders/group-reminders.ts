import {
  addMonths,
  compareIsoStrings,
  getExpiringThreshold,
  isExpired,
  isReminderDismissed,
  type CalendarDate,
  type VaultDocument,
} from '@vault/domain';

const GROUP_NAMES = ['longExpired', 'expired', 'expiring', 'later', 'dismissed'] as const;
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

/** Returns the long-expired certificates if they would push the next expiry out of view. */
export function findCollapsibleGroup(groups: ReminderGroup[]): ReminderGroup | undefined {
  if (groups.length === 1) return undefined;
  return groups.find(({ name, certificates }) => name === 'longExpired' && certificates.length > 1);
}
