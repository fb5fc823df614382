import type { CalendarDate } from '../../calendar/calendar';
import { MONTH_NAMES } from '../keywords/calendar-words';
import { RANGE_END_WORDS } from '../keywords/date-labels';
import { findLineBelow } from '../layout/neighbours';
import type { LineRange, TextLine } from '../layout/text-lines';
import { hasOverlap } from '../text/ranges';
import { getDateRole, type DateRole } from './date-role';
import {
  findCompactDates,
  findDates,
  findMonthEnds,
  type DateContext,
  type DateMatch,
} from './find-dates';
import { trimFiller } from './label-roles';
import { findMachineReadableDates } from './machine-readable-zone';

/** `endIndex` exceeds the length of the line when the date continues on the line below. */
export interface DateMention extends LineRange {
  date: CalendarDate;
  role: DateRole;
}

const MAX_CONTINUATION_LENGTH = 60;
/** Matches a line that can end in the first part of a date. */
const DATE_START_PATTERN = new RegExp(
  `(?:\\d\\S{0,3}| (?:${MONTH_NAMES.flat().join('|')})[.,]?| of)$| day\\b`,
);
const MONTH_FIRST_PATTERN = /\b(?:0?[1-9]|1[0-2])([/-])(?:1[3-9]|2\d|3[01])\1(?:19|20)?\d\d\b/;
const DAY_FIRST_PATTERN = /\b(?:1[3-9]|2\d|3[01])([/-])(?:0?[1-9]|1[0-2])\1(?:19|20)?\d\d\b/;
const US_ORIGIN_PATTERN = /[A-Za-z], [A-Z]{2},? \d{5}\b|\b(?:OSHA|FICA|USCIS|Medicare)\b/;

/**
 * OCR reads the slashed zero of payroll fonts as 6, 8 or 9. This matches such a digit where it
 * makes the day or the month impossible: `91.07.1995`, `01.87.1995`, `27.18.2026`.
 */
const SLASHED_ZERO_PATTERN =
  /\b[689](?=[1-9]\.(?:\d\d\.)?(?:19|20)\d\d\b)|(?<=\d\.1)[689](?=[.,] ?(?:19|20)\d\d\b)/g;

/** Matches the text before the last date of `11.06. - 12.06.2025` or `3 to 5 May 2025`. */
const SHORT_RANGE_START_PATTERN =
  /(?:^| )\d\d?(?:\.\d\d?)?(?:\.|st|nd|rd|th)? ?(?:-|\/|bis|bis zum|und|to|and) ?$/;

/** The role of the date that ends a range, by the role of the date that starts it. */
const RANGE_END_ROLES: Partial<Record<DateRole, DateRole>> = {
  validFrom: 'expiry',
  expiry: 'expiry',
  issue: 'expiry',
  unrelated: 'unrelated',
};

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
      /[a-z]{3}.*(?:\d{4}|[a-z])$/.test(text.slice(startIndex, endIndex)),
  );
}

function isRange(start: DateMention, end: DateMention): boolean {
  const separator = start.line.foldedText.slice(start.endIndex, end.startIndex).trim();
  const word = trimFiller(separator);
  return separator === '-' || (word !== '' && RANGE_END_WORDS.removeMatches(word) === '');
}

/** A range has one label, which describes its end: `Gültig: 01.03.2024 - 28.02.2026`. */
function applyRangeRoles(mentions: DateMention[]): DateMention[] {
  return mentions.map((mention, index) => {
    const [previous, next] = [mentions[index - 1], mentions[index + 1]];
    if (previous && isRange(previous, mention)) {
      const defaultRole = mention.role === 'expiry' ? 'expiry' : 'completion';
      return { ...mention, role: RANGE_END_ROLES[previous.role] ?? defaultRole };
    }
    if (next && isRange(mention, next)) {
      return {
        ...mention,
        role: RANGE_END_ROLES[mention.role] === 'expiry' ? 'validFrom' : 'prose',
      };
    }
    return mention;
  });
}

function createMention(line: TextLine, match: DateMatch): DateMention {
  const endsShortRange = SHORT_RANGE_START_PATTERN.test(line.foldedText.slice(0, match.startIndex));
  return { ...match, line, role: endsShortRange ? 'completion' : getDateRole({ ...match, line }) };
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
    ...applyRangeRoles(months).filter(({ role }) => role === 'expiry'),
    ...compactDates.filter(({ role }) => role === 'birth' || role === 'issue' || role === 'expiry'),
    ...findMachineReadableDates(line.foldedText, context.referenceDate).map((match) => ({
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
