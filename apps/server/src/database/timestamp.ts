const DATE_LENGTH = 'yyyy-mm-dd'.length;
const DATE_TIME_LENGTH = 'yyyy-mm-dd hh:mm:ss'.length;
const UTC_SUFFIX = '+00';

/**
 * Converts PostgreSQL's text for a `timestamptz` in UTC to the format of `toISOString`. A snapshot
 * has thousands, and creating a `Date` for each takes a seventh of its time.
 */
export function toIsoTimestamp(text: string): string {
  const date = text.slice(0, DATE_LENGTH);
  const time = text.slice(DATE_LENGTH + 1, DATE_TIME_LENGTH);
  const fraction = text.slice(DATE_TIME_LENGTH + 1, -UTC_SUFFIX.length);
  return `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}
