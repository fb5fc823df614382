import { z } from 'zod';
import type { CalendarDate } from '../../calendar/calendar';
import { MONTH_NAMES } from './month-names';

export interface DateContext {
  referenceDate: CalendarDate;
  /** Reads `04/12/2024` and `04-12-2024` as 12 April. Dates with dots are always day first. */
  isMonthFirst: boolean;
}

export interface DateMatch {
  date: CalendarDate;
  startIndex: number;
  endIndex: number;
}

interface DateFormat {
  pattern: RegExp;
  /** The order of the day, month and year groups in `pattern`. */
  order: 'ymd' | 'dmy' | 'mdy' | 'regional';
}

/** A two-digit year that would be further ahead than this belongs to the previous century. */
const MAX_YEARS_AHEAD = 15;

export const MONTH_NAME_GROUP = `(${MONTH_NAMES.flat().join('|')})(?![a-z])\\.?`;
export const FULL_YEAR_GROUP = '((?:19|20|21)\\d\\d)';
const YEAR_GROUP = '((?:19|20|21)?\\d\\d)';
const NUMBER_GROUP = '(\\d\\d?)';
const ORDINAL_GROUP = `${NUMBER_GROUP}(?: ?(?:st|nd|rd|th)|["'”°™]{1,2})?`;
/** Passports repeat the month in French: `12 APR / AVR 24`. */
const TRANSLATED_MONTH = '(?: ?/ ?[a-z]{3,4})?';

function createFormat(order: DateFormat['order'], source: string): DateFormat {
  // The lookarounds reject parts of longer numbers, such as serial numbers and amounts.
  return { order, pattern: new RegExp(`(?<!\\d|\\d[./])${source}(?!\\d|[./]\\d)`, 'g') };
}

/** Where two matches overlap, the earlier format takes precedence. */
const DATE_FORMATS = [
  createFormat('dmy', `${NUMBER_GROUP} ?[.,] ?${NUMBER_GROUP} ?[., ] ?${FULL_YEAR_GROUP}`),
  createFormat('regional', `${NUMBER_GROUP} ?/ ?${NUMBER_GROUP} ?/ ?${YEAR_GROUP}`),
  createFormat('ymd', `${FULL_YEAR_GROUP} ?[-/.] ?${NUMBER_GROUP} ?[-/.] ?${NUMBER_GROUP}`),
  createFormat(
    'regional',
    `(?<!\\w-)${NUMBER_GROUP} ?- ?${NUMBER_GROUP} ?- ?${YEAR_GROUP}(?!-\\d)`,
  ),
  createFormat('dmy', `${NUMBER_GROUP} ?\\. ?${NUMBER_GROUP} ?\\. ?${YEAR_GROUP}`),
  createFormat(
    'mdy',
    `(?<![a-z])${MONTH_NAME_GROUP}[ -]?${ORDINAL_GROUP} ?[,. -] ?${FULL_YEAR_GROUP}`,
  ),
  createFormat(
    'dmy',
    `${ORDINAL_GROUP}[ .,/-]{0,3}(?:day )?(?:of )?${MONTH_NAME_GROUP}${TRANSLATED_MONTH}[ ,/-]{0,3}${YEAR_GROUP}`,
  ),
  createFormat('mdy', `(?<![a-z])${MONTH_NAME_GROUP} ?${ORDINAL_GROUP} ?, ?${YEAR_GROUP}`),
  createFormat('dmy', `(?<!\\d )(\\d\\d)[ .](\\d\\d) ${FULL_YEAR_GROUP}`),
];

function parseYear(yearText: string, referenceDate: CalendarDate): number {
  if (yearText.length === 4) return Number(yearText);
  const maxYear = Number(referenceDate.slice(0, 4)) + MAX_YEARS_AHEAD;
  return maxYear - ((maxYear - Number(yearText)) % 100);
}

function parseMonth(monthText: string): number {
  const monthIndex = MONTH_NAMES.findIndex((names) => names.includes(monthText));
  return monthIndex === -1 ? Number(monthText) : monthIndex + 1;
}

/** `month` is a number or one of `MONTH_NAMES`. Returns `null` for a date that does not exist. */
export function parseDateParts(
  { year, month, day }: { year: string; month: string; day: string },
  referenceDate: CalendarDate,
): CalendarDate | null {
  const date = [parseYear(year, referenceDate), parseMonth(month), day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return z.regexes.date.test(date) ? date : null;
}

function findFormatMatches(text: string, format: DateFormat, context: DateContext): DateMatch[] {
  const regionalOrder = context.isMonthFirst ? 'mdy' : 'dmy';
  const order = format.order === 'regional' ? regionalOrder : format.order;
  return [...text.matchAll(format.pattern)].flatMap((match) => {
    const getGroup = (letter: string) => match[order.indexOf(letter) + 1] ?? '';
    const parts = { year: getGroup('y'), month: getGroup('m'), day: getGroup('d') };
    const date = parseDateParts(parts, context.referenceDate);
    return date ? [{ date, startIndex: match.index, endIndex: match.index + match[0].length }] : [];
  });
}

/** Returns the complete dates in `foldedText`, from left to right. Spaces must be single. */
export function findDates(foldedText: string, context: DateContext): DateMatch[] {
  if (!/\d\d/.test(foldedText)) return [];
  const matches: DateMatch[] = [];
  for (const format of DATE_FORMATS) {
    for (const match of findFormatMatches(foldedText, format, context)) {
      const hasOverlap = matches.some(
        (other) => other.startIndex < match.endIndex && match.startIndex < other.endIndex,
      );
      if (!hasOverlap) matches.push(match);
    }
  }
  return matches.sort((left, right) => left.startIndex - right.startIndex);
}
