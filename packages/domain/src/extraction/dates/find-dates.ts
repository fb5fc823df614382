import { addDays, addMonths, type CalendarDate } from '../../calendar/calendar';
import { ENGLISH_CARDINALS, ENGLISH_ORDINALS, MONTH_NAMES } from '../keywords/calendar-words';
import { removeOverlaps, type TextRange } from '../text/ranges';
import { createNumberWordSource, parseDateParts } from './date-parts';

export interface DateContext {
  referenceDate: CalendarDate;
  /** Reads `04/12/2024` and `04-12-2024` as 12 April. Dates with dots are always day first. */
  isMonthFirst: boolean;
}

export interface DateMatch extends TextRange {
  date: CalendarDate;
}

interface DateFormat {
  pattern: RegExp;
  /** The order of the day, month and year groups in `pattern`. */
  order: 'ymd' | 'dmy' | 'mdy' | 'my' | 'regional';
}

const MONTH_NAME_GROUP = `(${MONTH_NAMES.flat().join('|')})(?![a-z])\\.?`;
const FULL_YEAR_GROUP = '((?:19|20|21)\\d\\d)';
const YEAR_GROUP = '((?:19|20|21)?\\d\\d)';
const NUMBER_GROUP = '(\\d\\d?)';
const ORDINAL_GROUP = `${NUMBER_GROUP}(?: ?(?:st|nd|rd|th)|tm|["'”°*]{1,2})?`;
const DAY_WORD_GROUP = `(${createNumberWordSource(ENGLISH_ORDINALS)}|\\d\\d?)(?:st|nd|rd|th)?`;
const YEAR_WORD_GROUP = `(${createNumberWordSource(ENGLISH_CARDINALS)})`;
/** Passports repeat the month in French: `12 APR / AVR 24`. */
const TRANSLATED_MONTH = '(?: ?/ ?[a-z]{3,4})?';

function createFormat(order: DateFormat['order'], source: string): DateFormat {
  // The lookarounds reject parts of longer numbers, such as serial numbers and amounts. They
  // accept a field number at the start of the line: `3.11.03.1976`.
  return { order, pattern: new RegExp(`(?<!\\d|.\\d[./]|\\d/)${source}(?!\\d|[./]\\d)`, 'g') };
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
    `(?<![a-z])${MONTH_NAME_GROUP}[ -]{0,3}${ORDINAL_GROUP} ?[,. -] ?${FULL_YEAR_GROUP}`,
  ),
  createFormat(
    'dmy',
    `${ORDINAL_GROUP}[ .,/-]{0,3}(?:day )?(?:of )?${MONTH_NAME_GROUP}${TRANSLATED_MONTH}[ ,/'’‘-]{0,3}${YEAR_GROUP}`,
  ),
  createFormat('mdy', `(?<![a-z])${MONTH_NAME_GROUP} ?${ORDINAL_GROUP} ?, ?${YEAR_GROUP}`),
  createFormat('dmy', `(?<!\\d )(\\d\\d)[ .](\\d\\d) ${FULL_YEAR_GROUP}`),
  createFormat(
    'dmy',
    `${DAY_WORD_GROUP} (?:day )?(?:of )?${MONTH_NAME_GROUP},? ${FULL_YEAR_GROUP}`,
  ),
  createFormat(
    'dmy',
    `${DAY_WORD_GROUP} (?:day )?(?:of )?${MONTH_NAME_GROUP}[a-z ,]{1,30}two thousand (?:and )?${YEAR_WORD_GROUP}`,
  ),
];

const MONTH_FORMATS = [
  createFormat('my', `(?<![a-z])${MONTH_NAME_GROUP}[ ,/-]{0,3}${FULL_YEAR_GROUP}`),
  createFormat('my', `${NUMBER_GROUP} ?[./-] ?${FULL_YEAR_GROUP}`),
  createFormat('my', '(\\d\\d) ?/ ?(\\d\\d)'),
];

const COMPACT_FORMATS = [createFormat('dmy', `(\\d\\d)[ .]?(\\d\\d)[ .]?${YEAR_GROUP}`)];

function findFormatMatches(text: string, format: DateFormat, context: DateContext): DateMatch[] {
  const regionalOrder = context.isMonthFirst ? 'mdy' : 'dmy';
  const order = format.order === 'regional' ? regionalOrder : format.order;
  return [...text.matchAll(format.pattern)].flatMap((match) => {
    const getGroup = (letter: string) => match.slice(1)[order.indexOf(letter)] ?? '1';
    const parts = { year: getGroup('y'), month: getGroup('m'), day: getGroup('d') };
    const date = parseDateParts(parts, context.referenceDate);
    return date ? [{ date, startIndex: match.index, endIndex: match.index + match[0].length }] : [];
  });
}

/** Replaces the letters that OCR reads for 0 and 1 where they stand next to a digit. */
function restoreDigits(foldedText: string): string {
  return foldedText.replace(/(?<=\d)[oil](?![a-z])|(?<![a-z])[oil](?=\d)/g, (letter) =>
    letter === 'o' ? '0' : '1',
  );
}

function findMatches(foldedText: string, formats: DateFormat[], context: DateContext): DateMatch[] {
  if (!/\d\d|thousand/.test(foldedText)) return [];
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
