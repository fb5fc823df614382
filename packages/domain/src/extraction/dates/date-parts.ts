import { z } from 'zod';
import type { CalendarDate } from '../../calendar/calendar';
import {
  ENGLISH_CARDINALS,
  ENGLISH_ORDINALS,
  GERMAN_CARDINALS,
  MONTH_NAMES,
} from '../keywords/calendar-words';

/** A two-digit year that would be further ahead than this belongs to the previous century. */
const MAX_YEARS_AHEAD = 15;

/** Returns a pattern source that matches the longest of `words`. */
export function createNumberWordSource(words: readonly string[]): string {
  return [...words]
    .sort((left, right) => right.length - left.length)
    .join('|')
    .replaceAll('-', '[ -]');
}

/** `text` is digits, a number word or a month name. */
export function parseNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  const word = text.replace(' ', '-');
  const index = Math.max(
    ENGLISH_ORDINALS.indexOf(word),
    ENGLISH_CARDINALS.indexOf(word),
    GERMAN_CARDINALS.indexOf(word),
    MONTH_NAMES.findIndex((names) => names.includes(word)),
  );
  return index + 1;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function parseYear(text: string, referenceDate: CalendarDate): number {
  const year = parseNumber(text);
  const maxYear = getYear(referenceDate) + MAX_YEARS_AHEAD;
  return year >= 100 ? year : maxYear - ((maxYear - year) % 100);
}

/** Returns `null` for a date that does not exist. */
export function parseDateParts(
  { year, month, day }: { year: string; month: string; day: string },
  referenceDate: CalendarDate,
): CalendarDate | null {
  const date = [parseYear(year, referenceDate), parseNumber(month), parseNumber(day)]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return z.regexes.date.test(date) ? date : null;
}
