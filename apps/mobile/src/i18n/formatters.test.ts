import { LOCALES, parseDateText } from '@vault/domain';
import { setSystemTimeZone } from '../../test/fakes/system-time-zone';
import { getFormatters } from './formatters';

it.each([
  ['en', '2 Sep 2024'],
  ['de', '2. Sept. 2024'],
] as const)('formats a date in %s as "%s"', (locale, expected) => {
  expect(getFormatters(locale).formatDate('2024-09-02')).toBe(expected);
});

it.each([
  ['en', 'Mar 2021'],
  ['de', 'März 2021'],
] as const)('formats a month in %s as "%s"', (locale, expected) => {
  expect(getFormatters(locale).formatMonth('2021-03')).toBe(expected);
});

it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('does not shift a date in %s', (timeZone) => {
  setSystemTimeZone(timeZone);

  expect(getFormatters('en').formatDate('2024-01-01')).toBe('1 Jan 2024');
});

it.each([
  ['Europe/Berlin', '1 Jan 2025, 00:30'],
  ['America/New_York', '31 Dec 2024, 18:30'],
])('formats a timestamp in the device time zone %s', (timeZone, expected) => {
  setSystemTimeZone(timeZone);

  expect(getFormatters('en').formatDateTime('2024-12-31T23:30:00.000Z')).toBe(expected);
});

it.each([
  ['en', 1, '1 KB'],
  ['en', 340_000, '340 KB'],
  ['en', 999_500, '1 MB'],
  ['en', 2_000_000, '2 MB'],
  ['en', 2_000_001, '2.1 MB'],
  ['de', 2_400_000, '2,4 MB'],
] as const)('formats in %s %i bytes as "%s"', (locale, byteCount, expected) => {
  expect(getFormatters(locale).formatFileSize(byteCount)).toBe(expected);
});

describe.each(LOCALES)('in %s', (locale) => {
  const dates = Array.from(
    { length: 12 },
    (_, index) => `1968-${String(index + 1).padStart(2, '0')}-05`,
  );

  it.each(dates)('formats %s as text that DateField can parse after an edit', (date) => {
    expect(parseDateText(getFormatters(locale).formatDate(date), '2027-01-07')).toBe(date);
  });
});
