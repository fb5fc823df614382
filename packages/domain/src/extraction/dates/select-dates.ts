import { addMonths, compareIsoStrings, type CalendarDate } from '../../calendar/calendar';
import type { DocumentCategory } from '../../documents/document';
import { getYear } from './date-parts';
import type { DateMention } from './date-mentions';
import type { DateRole } from './date-role';
import { findValidityMonthCount } from './validity-period';

export interface DateEvidence {
  mentions: readonly DateMention[];
  category: DocumentCategory | null;
  foldedText: string;
  referenceDate: CalendarDate;
}

/** Exceeds the 15 years between the issue and the expiry of a driving licence. */
const MIN_HOLDER_AGE = 16;

/** Best evidence first. Within a group, the latest date applies. */
const ISSUE_ROLE_GROUPS: DateRole[][] = [
  ['issue'],
  ['dateline', 'dateField'],
  ['issueInSentence', 'standalone'],
];
/** A certificate without a date of issue is dated by its course or examination. */
const CERTIFICATE_ROLE_GROUPS: DateRole[][] = [...ISSUE_ROLE_GROUPS, ['completion'], ['validFrom']];

function getDates(mentions: readonly DateMention[], ...roles: DateRole[]): CalendarDate[] {
  return mentions.filter(({ role }) => roles.includes(role)).map(({ date }) => date);
}

function getLatestDate(dates: readonly CalendarDate[]): CalendarDate | null {
  return [...dates].sort(compareIsoStrings).at(-1) ?? null;
}

export function selectBirthDate(
  mentions: readonly DateMention[],
  referenceDate: CalendarDate,
): CalendarDate | null {
  const labelledDate = getDates(mentions, 'birth').find((date) => date <= referenceDate);
  if (labelledDate) return labelledDate;
  // Cards number their fields instead of labelling them, so only its age shows the birth date.
  const latestDate = getLatestDate(mentions.map(({ date }) => date));
  const [earliestDate] = getDates(mentions, 'standalone').sort(compareIsoStrings);
  if (!earliestDate || !latestDate || earliestDate > referenceDate) return null;
  return getYear(latestDate) - getYear(earliestDate) >= MIN_HOLDER_AGE ? earliestDate : null;
}

export function selectIssueDate(
  { mentions, category, referenceDate }: DateEvidence,
  birthDate: CalendarDate | null,
): CalendarDate | null {
  const plausibleMentions = mentions.filter(
    ({ date }) => date <= referenceDate && (birthDate === null || date > birthDate),
  );
  const roleGroups = category === 'certificate' ? CERTIFICATE_ROLE_GROUPS : ISSUE_ROLE_GROUPS;
  return (
    roleGroups.map((roles) => getLatestDate(getDates(plausibleMentions, ...roles))).find(Boolean) ??
    null
  );
}

/** Returns the printed end of validity, or `issueDate` plus a printed period. */
export function selectValidUntil(
  { mentions, category, foldedText, referenceDate }: DateEvidence,
  issueDate: CalendarDate | null,
): CalendarDate | null {
  // These categories do not expire; a validity in their text belongs to another document.
  if (category === 'cv' || category === 'reference' || category === 'payslip') return null;
  const laterMentions = mentions.filter(({ date }) => issueDate === null || date > issueDate);
  const labelledDate = getLatestDate(getDates(laterMentions, 'expiry'));
  if (labelledDate) return labelledDate;
  if (category === 'other') return null;
  const monthCount = findValidityMonthCount(foldedText);
  if (issueDate && monthCount) return addMonths(issueDate, monthCount);
  if (category === null) return null;
  return getLatestDate(getDates(mentions, 'standalone').filter((date) => date > referenceDate));
}
