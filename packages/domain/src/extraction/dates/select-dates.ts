import { addMonths, compareIsoStrings, type CalendarDate } from '../../calendar/calendar';
import type { DocumentCategory } from '../../documents/document';
import { getYear } from './date-parts';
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

/** Exceeds the 15 years between the issue and the expiry of a driving licence. */
const MIN_HOLDER_AGE = 16;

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

function canBeBirthDate({ role, line, startIndex }: DateMention): boolean {
  if (role === 'prose') return line.text[startIndex - 1] === '(';
  // In the upper half of a page, `Nina Frei, 29.09.2001` only resembles a dateline.
  if (role === 'dateline') return line.index < line.pageLines.length / 2;
  return role === 'standalone';
}

export function selectBirthDate(
  mentions: readonly DateMention[],
  referenceDate: CalendarDate,
): CalendarDate | null {
  const labelledDate = getDates(mentions, 'birth').find((date) => date <= referenceDate);
  if (labelledDate) return labelledDate;
  // Cards number their fields instead of labelling them, so only its age shows the birth date.
  const latestDate = getLatestDate(mentions.map(({ date }) => date));
  const [earliestDate] = mentions
    .filter(canBeBirthDate)
    .map(({ date }) => date)
    .sort(compareIsoStrings);
  if (!earliestDate || !latestDate || earliestDate > referenceDate) return null;
  return getYear(latestDate) - getYear(earliestDate) >= MIN_HOLDER_AGE ? earliestDate : null;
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
