import type { CalendarDate } from '../../calendar/calendar';
import type { DateMention } from '../dates/date-mentions';
import { getYear } from '../dates/date-parts';
import { findDates } from '../dates/find-dates';
import { BIRTH_LABELS } from '../keywords/date-labels';
import { findLineBelow } from '../layout/neighbours';
import type { LineRange, TextLine } from '../layout/text-lines';
import { joinSequence } from '../text/patterns';
import { findAgeRanges } from './age-ranges';
import { findFieldValues, findPatternRanges } from './line-ranges';

/** A value that starts with a digit, however garbled: `23.O8.l9g4`, `3. Mal 1988` or `1988`. */
const GARBLED_DATE_PATTERN = joinSequence([
  /(?<=^[ .:]*)[^\s.:(]*\d\S*/,
  // Up to two more words with a digit, each of which can follow a month name.
  /(?:(?: [a-z]{3,9}\.?)? \S*\d\S*){0,2}/,
  /(?<![,;)])/,
]);

function splitWrappedMention({ line, startIndex, endIndex }: DateMention): LineRange[] {
  const lineLength = line.text.length;
  const nextLine = endIndex > lineLength ? findLineBelow(line) : undefined;
  const range = { line, startIndex, endIndex: Math.min(endIndex, lineLength) };
  return nextLine
    ? [range, { line: nextLine, startIndex: 0, endIndex: endIndex - lineLength - 1 }]
    : [range];
}

/** Matches the date without separators, as pay slips and social insurance numbers contain it. */
function createCompactPattern(date: CalendarDate): RegExp {
  const year = `(?:${date.slice(0, 2)})?${date.slice(2, 4)}`;
  const month = date.slice(5, 7);
  const day = date.slice(8);
  const orders = [
    [day, month, year],
    [year, month, day],
    [month, day, year],
  ];
  return new RegExp(orders.map((parts) => parts.join(' ?')).join('|'), 'g');
}

/** Matches the day and the year around a month name that is garbled or in another language. */
function createAnyMonthPattern(date: CalendarDate): RegExp {
  const day = Number(date.slice(8));
  return new RegExp(`\\b0?${day}\\D{0,4} [^\\s\\d]{3,12}(?: de)? ${getYear(date)}`, 'g');
}

function findSpellings(line: TextLine, birthDate: CalendarDate): LineRange[] {
  // With `birthDate` as the reference, a two-digit year resolves to its century.
  return [false, true]
    .flatMap((isMonthFirst) =>
      findDates(line.foldedText, { referenceDate: birthDate, isMonthFirst }),
    )
    .filter(({ date }) => date === birthDate)
    .map(({ startIndex, endIndex }) => ({ line, startIndex, endIndex }));
}

/** Returns the values of birth labels that OCR garbled, or that give only a year. */
function findUnreadableValues(
  lines: readonly TextLine[],
  mentions: readonly DateMention[],
): LineRange[] {
  const readLines = new Set(
    mentions.filter(({ role }) => role === 'birth').map(({ line }) => line),
  );
  return lines
    .flatMap((line) => findFieldValues(line, BIRTH_LABELS, GARBLED_DATE_PATTERN))
    .filter(({ line }) => !readLines.has(line));
}

/** Returns each age, and each value that is labelled as a birth date or equals one of `birthDates`. */
export function findBirthDateRanges(
  lines: readonly TextLine[],
  mentions: readonly DateMention[],
  birthDates: readonly CalendarDate[],
): LineRange[] {
  const patterns = birthDates.flatMap((date) => [
    createCompactPattern(date),
    createAnyMonthPattern(date),
  ]);
  return [
    ...mentions
      .filter(({ role, date }) => role === 'birth' || birthDates.includes(date))
      .flatMap(splitWrappedMention),
    ...findUnreadableValues(lines, mentions),
    ...lines.flatMap(findAgeRanges),
    ...lines.flatMap((line) => [
      ...birthDates.flatMap((birthDate) => findSpellings(line, birthDate)),
      ...patterns.flatMap((pattern) => findPatternRanges(line, pattern)),
    ]),
  ];
}
