import { addDays, addMonths, type CalendarDate } from '../../calendar/calendar';
import { getMatchRange, removeOverlaps, type TextRange } from '../text/ranges';
import { COMPACT_FORMATS, DATE_FORMATS, MONTH_FORMATS, type DateFormat } from './date-formats';
import { parseDateParts } from './date-parts';

export interface DateContext {
  referenceDate: CalendarDate;
  /** Reads `04/12/2024` and `04-12-2024` as 12 April. Dates with dots are always day first. */
  isMonthFirst: boolean;
}

export interface DateMatch extends TextRange {
  date: CalendarDate;
}

/** The letters that OCR reads for 0 and 1, where they stand next to a digit. */
const MISREAD_DIGIT_PATTERN = /(?<=\d)[oil](?![a-z])|(?<![a-z])[oil](?=\d)/g;
/** Every format has a match for this pattern, which saves trying them on most lines. */
const YEAR_PART_PATTERN = /\d\d|thousand/;

function findFormatMatches(text: string, format: DateFormat, context: DateContext): DateMatch[] {
  const regionalOrder = context.isMonthFirst ? 'mdy' : 'dmy';
  const order = format.order === 'regional' ? regionalOrder : format.order;
  return [...text.matchAll(format.pattern)].flatMap((match) => {
    // A format without a day gives the first of the month.
    const getGroup = (letter: string) => match.slice(1)[order.indexOf(letter)] ?? '1';
    const parts = { year: getGroup('y'), month: getGroup('m'), day: getGroup('d') };
    const date = parseDateParts(parts, context.referenceDate);
    return date ? [{ date, ...getMatchRange(match) }] : [];
  });
}

function restoreDigits(foldedText: string): string {
  return foldedText.replace(MISREAD_DIGIT_PATTERN, (letter) => (letter === 'o' ? '0' : '1'));
}

function findMatches(foldedText: string, formats: DateFormat[], context: DateContext): DateMatch[] {
  if (!YEAR_PART_PATTERN.test(foldedText)) return [];
  const text = restoreDigits(foldedText);
  const matches = formats.flatMap((format) => findFormatMatches(text, format, context));
  return removeOverlaps(matches).sort((left, right) => left.startIndex - right.startIndex);
}

/** Returns the complete dates in `foldedText`, from left to right. Spaces must be single. */
export function findDates(foldedText: string, context: DateContext): DateMatch[] {
  return findMatches(foldedText, DATE_FORMATS, context);
}

/** Returns the last day of each month that `foldedText` gives with its year, as in `05/2027`. */
export function findMonthEnds(foldedText: string, context: DateContext): DateMatch[] {
  return findMatches(foldedText, MONTH_FORMATS, context).map((match) => ({
    ...match,
    date: addDays(addMonths(match.date, 1), -1),
  }));
}

/** Returns the numbers that can be dates with separators missing: `230894`, `23 08 94`. */
export function findCompactDates(foldedText: string, context: DateContext): DateMatch[] {
  return findMatches(foldedText, COMPACT_FORMATS, context);
}
