import {
  compareIsoStrings,
  getExpiringThreshold,
  isExpired,
  isReminderDismissed,
  type CalendarDate,
  type VaultDocument,
} from '@vault/domain';

const GROUP_NAMES = ['expired', 'expiring', 'later', 'dismissed'] as const;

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
  const certificates = documents
    .filter(hasValidUntil)
    .sort((left, right) => compareIsoStrings(left.validUntil, right.validUntil));

  function getGroupName(certificate: Certificate): ReminderGroup['name'] {
    if (isReminderDismissed(certificate)) return 'dismissed';
    if (isExpired(certificate.validUntil, today)) return 'expired';
    return certificate.validUntil <= expiringThreshold ? 'expiring' : 'later';
  }

  return GROUP_NAMES.map((name) => ({
    name,
    certificates: certificates.filter((certificate) => getGroupName(certificate) === name),
  })).filter((group) => group.certificates.length > 0);
}
