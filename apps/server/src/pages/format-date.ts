import type { CalendarDate, CalendarMonth, Locale } from '@vault/domain';

function createFormats(options: Intl.DateTimeFormatOptions): Record<Locale, Intl.DateTimeFormat> {
  // `Date.parse` reads an ISO date as UTC, so formatting in UTC never shifts the day.
  const utcOptions = { ...options, timeZone: 'UTC' };
  return {
    en: new Intl.DateTimeFormat('en-GB', utcOptions),
    de: new Intl.DateTimeFormat('de-DE', utcOptions),
  };
}

const DATE_FORMATS = createFormats({ dateStyle: 'long' });
const MONTH_FORMATS = createFormats({ month: 'short', year: 'numeric' });

export function formatDate(date: CalendarDate, locale: Locale): string {
  return DATE_FORMATS[locale].format(Date.parse(date));
}

export function formatMonth(month: CalendarMonth, locale: Locale): string {
  return MONTH_FORMATS[locale].format(Date.parse(month));
}
