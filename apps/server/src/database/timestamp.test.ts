import { expect, it } from 'vitest';
import { toIsoTimestamp } from './timestamp';

it.each([
  ['2027-01-07 11:05:09+00', '2027-01-07T11:05:09.000Z'],
  ['2027-01-07 11:05:09.5+00', '2027-01-07T11:05:09.500Z'],
  ['2027-01-07 11:05:09.042+00', '2027-01-07T11:05:09.042Z'],
  ['2027-01-07 11:05:09.999999+00', '2027-01-07T11:05:09.999Z'],
])('converts %s to %s', (text, expected) => {
  expect(toIsoTimestamp(text)).toBe(expected);
});
