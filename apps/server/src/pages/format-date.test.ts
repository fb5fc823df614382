import { expect, it } from 'vitest';
import { formatDate, formatMonth } from './format-date';

it.each([
  ['2024-01-01', 'en', '1 January 2024'],
  ['2024-12-31', 'de', '31. Dezember 2024'],
] as const)('formats the date %s in %s as "%s"', (date, locale, expected) => {
  expect(formatDate(date, locale)).toBe(expected);
});

it.each([
  ['2007-10', 'en', 'Oct 2007'],
  ['2007-10', 'de', 'Okt. 2007'],
] as const)('formats the month %s in %s as "%s"', (month, locale, expected) => {
  expect(formatMonth(month, locale)).toBe(expected);
});
