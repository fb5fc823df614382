import type { CalendarDate, Locale } from '@vault/domain';
import { DateTime } from 'luxon';

// Intl's month abbreviations differ between iOS, Android and their versions ("Sep", "Sept").
const MONTH_ABBREVIATIONS: Record<Locale, string[]> = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  de: 'Jan. Feb. März Apr. Mai Juni Juli Aug. Sept. Okt. Nov. Dez.'.split(' '),
};
const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

export interface Formatters {
  /** "12 Apr 2024". Also accepts an ISO timestamp, which is read in the device's time zone. */
  formatDate: (date: CalendarDate) => string;
  /** "Apr 2024" for "2024-04". */
  formatMonth: (month: string) => string;
  /** "Apr" for 4. */
  formatMonthName: (monthNumber: number) => string;
  /** "14:05" for an ISO timestamp, in the device's time zone. */
  formatTime: (timestamp: string) => string;
  /** "12 Apr 2024, 14:05" for an ISO timestamp, in the device's time zone. */
  formatDateTime: (timestamp: string) => string;
  /** "340 KB" or "2.4 MB", in decimal units. Rounds up, so a size above a limit never equals it. */
  formatFileSize: (byteCount: number) => string;
  formatNumber: (value: number) => string;
}

function createFormatters(locale: Locale): Formatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const dayFormat = locale === 'de' ? 'd.' : 'd';
  const parseIso = (text: string) => DateTime.fromISO(text, { locale });

  const formatNumber = (value: number) => numberFormat.format(value);
  const formatMonthName = (monthNumber: number) =>
    MONTH_ABBREVIATIONS[locale][monthNumber - 1] ?? '';
  const formatMonth = (month: string) => {
    const dateTime = parseIso(month);
    return `${formatMonthName(dateTime.month)} ${dateTime.year}`;
  };
  const formatDate = (date: string) => `${parseIso(date).toFormat(dayFormat)} ${formatMonth(date)}`;
  const formatTime = (timestamp: string) => parseIso(timestamp).toFormat('HH:mm');
  const formatDateTime = (timestamp: string) =>
    `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
  const formatFileSize = (byteCount: number) => {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    if (kilobytes < 1000) return `${kilobytes} KB`;
    return `${formatNumber(Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10)} MB`;
  };

  return {
    formatDate,
    formatMonth,
    formatMonthName,
    formatTime,
    formatDateTime,
    formatFileSize,
    formatNumber,
  };
}

// Constructing Intl.NumberFormat is slow on Hermes, and every list row requests formatters.
const FORMATTERS = { en: createFormatters('en'), de: createFormatters('de') };

export function getFormatters(locale: Locale): Formatters {
  return FORMATTERS[locale];
}
