import type { CalendarDate } from '../../calendar/calendar';
import { MONTH_NAMES } from '../keywords/calendar-words';
import { findLineBelow } from '../layout/neighbours';
import type { LineRange, TextLine } from '../layout/text-lines';
import { joinAlternatives } from '../text/patterns';
import { hasOverlap } from '../text/ranges';
import { applyRangeRoles, endsShortRange } from './date-ranges';
import { getDateRole, type DateRole } from './date-role';
import { findEncodedDates } from './encoded-dates';
import {
  findCompactDates,
  findDates,
  findMonthEnds,
  type DateContext,
  type DateMatch,
} from './find-dates';

/** `endIndex` exceeds the length of the line when the date continues on the line below. */
export interface DateMention extends LineRange {
  date: CalendarDate;
  role: DateRole;
}

const MAX_CONTINUATION_LENGTH = 60;
/** Matches a line that can end in the first part of a date. It saves searching for the next line. */
const DATE_START_PATTERN = joinAlternatives([
  /\d\S{0,3}$/,
  new RegExp(` (?:${MONTH_NAMES.flat().join('|')})[.,]?$`),
  / of$| day\b/,
]);
/** A month name and a full or spelt year. Other numbers join across lines by accident. */
const WRAPPED_DATE_PATTERN = /[a-z]{3}.*(?:\d{4}|[a-z])$/;

// Dates whose day exceeds 12: `03/27/2023` and `27/03/2023`.
const MONTH_FIRST_PATTERN = /\b(?:0?[1-9]|1[0-2])([/-])(?:1[3-9]|2\d|3[01])\1(?:19|20)?\d\d\b/;
const DAY_FIRST_PATTERN = /\b(?:1[3-9]|2\d|3[01])([/-])(?:0?[1-9]|1[0-2])\1(?:19|20)?\d\d\b/;
/** A state with a ZIP code, or a federal institution. */
const US_ORIGIN_PATTERN = /[A-Za-z], [A-Z]{2},? \d{5}\b|\b(?:OSHA|FICA|USCIS|Medicare)\b/;

/** OCR reads the slashed zero of payroll fonts as 6, 8 or 9. */
const SLASHED_ZERO_PATTERN = joinAlternatives(
  [
    // The first digit of a day or a month: `91.07.1995`, `01.87.1995`
    /\b[689](?=[1-9]\.(?:\d\d\.)?(?:19|20)\d\d\b)/,
    // The second digit of October: `27.18.2026`
    /(?<=\d\.1)[689](?=[.,] ?(?:19|20)\d\d\b)/,
  ],
  'g',
);

function isMonthFirst(lines: readonly TextLine[]): boolean {
  const hasMatch = (pattern: RegExp) => lines.some(({ text }) => pattern.test(text));
  return (
    !hasMatch(DAY_FIRST_PATTERN) && (hasMatch(MONTH_FIRST_PATTERN) || hasMatch(US_ORIGIN_PATTERN))
  );
}

/** Finds a date with a month name that starts on `line` and ends on the line below. */
function findWrappedDates(line: TextLine, context: DateContext): DateMatch[] {
  if (!DATE_START_PATTERN.test(line.foldedText)) return [];
  const continuation = findLineBelow(line)?.foldedText.slice(0, MAX_CONTINUATION_LENGTH) ?? '';
  const text = `${line.foldedText} ${continuation}`;
  return findDates(text, context).filter(
    ({ startIndex, endIndex }) =>
      startIndex < line.text.length &&
      endIndex > line.text.length &&
      WRAPPED_DATE_PATTERN.test(text.slice(startIndex, endIndex)),
  );
}

function createMention(line: TextLine, match: DateMatch): DateMention {
  const range = { ...match, line };
  return { ...range, role: endsShortRange(range) ? 'completion' : getDateRole(range) };
}

function findLineMentions(line: TextLine, context: DateContext): DateMention[] {
  const dates = findDates(line.foldedText.replace(SLASHED_ZERO_PATTERN, '0'), context);
  dates.push(...findWrappedDates(line, context).filter((match) => !hasOverlap(match, dates)));
  const createOtherMentions = (matches: DateMatch[]) =>
    matches.filter((match) => !hasOverlap(match, dates)).map((match) => createMention(line, match));
  const months = createOtherMentions(findMonthEnds(line.foldedText, context));
  const compactDates = createOtherMentions(findCompactDates(line.foldedText, context));
  return [
    ...applyRangeRoles(dates.map((match) => createMention(line, match))),
    // A month or a bare number counts only with a label.
    ...applyRangeRoles(months).filter(({ role }) => role === 'expiry'),
    ...compactDates.filter(({ role }) => role === 'birth' || role === 'issue' || role === 'expiry'),
    ...findEncodedDates(line.foldedText, context.referenceDate).map((match) => ({
      ...match,
      line,
    })),
  ];
}

/** Returns every date in `lines` with its role, in reading order. */
export function findDateMentions(
  lines: readonly TextLine[],
  referenceDate: CalendarDate,
): DateMention[] {
  const context = { referenceDate, isMonthFirst: isMonthFirst(lines) };
  return lines.flatMap((line) => findLineMentions(line, context));
}
