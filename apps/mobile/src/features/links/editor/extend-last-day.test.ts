import { extendLastDay } from './extend-last-day';

it.each([
  ['2026-11-01', '2027-02-06'],
  ['2027-01-20', '2027-02-19'],
  ['2027-12-31', '2028-01-07'],
])('extends lastDay %s by 30 days to %s on 2027-01-07', (lastDay, expected) => {
  expect(extendLastDay(lastDay, 30, '2027-01-07')).toBe(expected);
});
