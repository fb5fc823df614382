import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countFullYearsBetween,
  getCalendarDate,
  getInstantAtHour,
} from './calendar';

function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * 86_400_000).toISOString().slice(0, 10);
}

it.each([
  ['Europe/Berlin', '2027-01-08'],
  ['America/Los_Angeles', '2027-01-07'],
])('gives 23:30 UTC in %s the date %s', (timeZone, expected) => {
  expect(getCalendarDate(new Date('2027-01-07T23:30:00Z'), timeZone)).toBe(expected);
});

it.each([
  ['2027-03-27', '2027-03-27T08:00:00.000Z'],
  ['2027-03-28', '2027-03-28T07:00:00.000Z'],
  ['2027-10-31', '2027-10-31T08:00:00.000Z'],
])('finds 09:00 in Berlin on %s at %s', (date, expected) => {
  expect(getInstantAtHour(date, 9, 'Europe/Berlin').toISOString()).toBe(expected);
});

it.each([
  ['2024-04-12', 24, '2026-04-12'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2023-08-31', 6, '2024-02-29'],
])('adds to %s %i months', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

it.each([
  ['2027-08-22', 32],
  ['2027-08-23', 33],
])('counts from 1994-08-23 to %s %i full years', (date, expected) => {
  expect(countFullYearsBetween('1994-08-23', date)).toBe(expected);
});

it('throws for a date that does not exist', () => {
  expect(() => addDays('2024-02-31', 1)).toThrow(RangeError);
});

it('adds and counts days like arithmetic on epoch days, for any two dates', () => {
  const epochDay = fc.integer({ min: -25_000, max: 80_000 });
  const property = fc.property(epochDay, epochDay, (startDay, endDay) => {
    const [startDate, endDate] = [formatEpochDay(startDay), formatEpochDay(endDay)];

    expect(addDays(startDate, endDay - startDay)).toBe(endDate);
    expect(countDaysBetween(startDate, endDate)).toBe(endDay - startDay);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
