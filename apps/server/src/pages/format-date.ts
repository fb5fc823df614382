import type { CalendarDate, CalendarMonth, Locale } from '@vault/domain';
import { Info } from 'luxon';

function createFormat(locale: Locale, daySuffix: string) {
  return {
    daySuffix,
    longMonths: Info.monthsFormat('long', { locale }),
    shortMonths: Info.monthsFormat('short', { locale }),
  };
}

const FORMATS = { en: createFormat('en', ''), de: createFormat('de', '.') };

function formatMonthAndYear(month: CalendarMonth, monthNames: string[]): string {
  return [monthNames[Number(month.slice(5, 7)) - 1], month.slice(0, 4)].join(' ');
}

/** Returns "3 May 1988" or "3. Mai 1988". */
export function formatDate(date: CalendarDate, locale: Locale): string {
  const { daySuffix, longMonths } = FORMATS[locale];
  return `${Number(date.slice(8))}${daySuffix} ${formatMonthAndYear(date, longMonths)}`;
}

/** Returns "Oct 2007" or "Okt. 2007". */
export function formatMonth(month: CalendarMonth, locale: Locale): string {
  return formatMonthAndYear(month, FORMATS[locale].shortMonths);
}
