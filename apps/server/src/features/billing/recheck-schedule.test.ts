import { expect, it } from 'vitest';
import { getRecheckTime } from './recheck-schedule';

const EXPIRES_AT = new Date('2027-02-07T11:00Z');

it.each([
  ['2027-01-07T11:00Z', '2027-02-07T11:00Z'],
  ['2027-02-07T11:00Z', '2027-02-07T11:05Z'],
  ['2027-02-09T11:00Z', '2027-02-11T11:00Z'],
])('follows a check at %s with one at %s', (now, expected) => {
  expect(getRecheckTime(EXPIRES_AT, new Date(now))).toEqual(new Date(expected));
});

it('stops more than 60 days after the expiry', () => {
  expect(getRecheckTime(EXPIRES_AT, new Date('2027-04-08T11:01Z'))).toBeNull();
});
