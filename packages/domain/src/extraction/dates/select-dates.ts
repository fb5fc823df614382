import { addMonths, compareIsoStrings, type CalendarDate } from '../../calendar/calendar';
import type { DocumentCategory } from '../../documents/document';
import { selectBirthDate } from './birth-date';
import type { DateMention } from './date-mentions';
import type { DateRole } from './date-role';
import { inferExpiryRoles } from './unlabelled-expiry';
import { findValidityPeriod } from './validity-period';

interface SelectedDates {
  birthDate: CalendarDate | null;
  issueDate: CalendarDate | null;
  validUntil: CalendarDate | null;
}

interface DateEvidence {
  mentions: readonly DateMention[];
  category: DocumentCategory | null;
  certType: string | null;
  foldedText: string;
  referenceDate: CalendarDate;
}

/** Best evidence first. Within a group, the latest date applies. */
function getIssueRoleGroups(category: DocumentCategory | null): DateRole[][] {
  // Every other date in a CV belongs to a position or a certificate.
  if (category === 'cv') return [['dateline', 'dateField']];
  const groups: DateRole[][] = [
    ['issue'],
    ['dateline'],
    ['dateField'],
    ['issueInSentence', 'standalone'],
  ];
  // A certificate without a date of issue is dated by its course or examination.
  return category === 'certificate' ? [...groups, ['completion'], ['validFrom']] : groups;
}

function getDates(mentions: readonly DateMention[], ...roles: DateRole[]): CalendarDate[] {
  return mentions.filter(({ role }) => roles.includes(role)).map(({ date }) => date);
}

function getLatestDate(dates: readonly CalendarDate[]): CalendarDate | null {
  return [...dates].sort(compareIsoStrings).at(-1) ?? null;
}

function selectIssueDate({ mentions, category, referenceDate }: DateEvidence): CalendarDate | null {
  const pastMentions = mentions.filter(({ date }) => date <= referenceDate);
  return (
    getIssueRoleGroups(category)
      .map((roles) => getLatestDate(getDates(pastMentions, ...roles)))
      .find(Boolean) ?? null
  );
}

function computePeriodEnd(
  { mentions, foldedText }: DateEvidence,
  issueDate: CalendarDate,
): CalendarDate | null {
  const period = findValidityPeriod(foldedText);
  if (!period) return null;
  const completionDate = getLatestDate(
    getDates(mentions, 'completion').filter((date) => date <= issueDate),
  );
  return addMonths(
    period.startsAtCompletion ? (completionDate ?? issueDate) : issueDate,
    period.monthCount,
  );
}

function selectValidUntil(
  evidence: DateEvidence,
  issueDate: CalendarDate | null,
): CalendarDate | null {
  const { mentions, category } = evidence;
  // Other categories do not expire; a deadline in their text is about something else.
  if (category !== null && category !== 'certificate' && category !== 'id') return null;
  const labelledDate = getLatestDate(
    getDates(mentions, 'expiry').filter((date) => issueDate === null || date > issueDate),
  );
  if (labelledDate || issueDate === null) return labelledDate;
  return computePeriodEnd(evidence, issueDate);
}

export function selectDates(evidence: DateEvidence): SelectedDates {
  const birthDate = selectBirthDate(evidence.mentions, evidence.referenceDate);
  const laterMentions = evidence.mentions.filter(
    ({ date }) => birthDate === null || date > birthDate,
  );
  const hasExpiry = evidence.category === 'id' || evidence.certType !== null;
  const mentions = hasExpiry
    ? inferExpiryRoles(laterMentions, evidence.referenceDate)
    : laterMentions;
  const issueDate = selectIssueDate({ ...evidence, mentions });
  return {
    birthDate,
    issueDate,
    validUntil: selectValidUntil({ ...evidence, mentions }, issueDate),
  };
}
