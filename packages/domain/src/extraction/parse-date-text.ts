import type { CalendarDate } from '../calendar/calendar';
import { findDates } from './dates/find-dates';
import { foldText } from './text/fold-text';

/**
 * Parses a date that a user typed, or returns `null` unless `text` is exactly one complete date.
 * Numeric dates are day first in every locale. `referenceDate` resolves a two-digit year.
 */
export function parseDateText(text: string, referenceDate: CalendarDate): CalendarDate | null {
  const foldedText = foldText(text.normalize('NFKC')).replace(/\s+/g, ' ').trim();
  const [match] = findDates(foldedText, { referenceDate, isMonthFirst: false });
  return match?.startIndex === 0 && match.endIndex === foldedText.length ? match.date : null;
}
