import { DateTime } from 'luxon';

/** `yyyy-mm-dd`. String comparison orders these chronologically. */
export type CalendarDate = string;
/** `yyyy-mm`. */
export type CalendarMonth = string;

/** The `timeZone` to pass on the phone, where Hermes does not resolve IANA names reliably. */
export const SYSTEM_TIME_ZONE = 'system';

// An explicit locale stops luxon from asking Intl for the system's, which fails on Hermes.
const LUXON_LOCALE = 'en-US';

function parseDate(date: CalendarDate, timeZone: string): DateTime {
  return DateTime.fromISO(date, { zone: timeZone, locale: LUXON_LOCALE });
}

function formatIsoDate(dateTime: DateTime): CalendarDate {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`Invalid date: ${String(dateTime.invalidExplanation)}`);
  return date;
}

export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return formatIsoDate(
    DateTime.fromMillis(instant.getTime(), { zone: timeZone, locale: LUXON_LOCALE }),
  );
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'yyyy-mm'.length);
}

/** Returns the first instant at which clocks in `timeZone` show `hour`:00 on `date`. */
export function getInstantAtHour(date: CalendarDate, hour: number, timeZone: string): Date {
  const candidates = parseDate(date, timeZone).set({ hour }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis())));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatIsoDate(parseDate(date, 'utc').plus({ days: dayCount }));
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatIsoDate(parseDate(date, 'utc').plus({ months: monthCount }));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseDate(endDate, 'utc').diff(parseDate(startDate, 'utc'), 'days').days;
}

export function countFullYearsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return Math.floor(parseDate(endDate, 'utc').diff(parseDate(startDate, 'utc'), 'years').years);
}

/** Returns a number that increases by one with each month. */
export function getMonthIndex(month: CalendarMonth): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

/** Orders ISO months, dates or UTC timestamps chronologically, without the cost of a collator. */
export function compareIsoStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
