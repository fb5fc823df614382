import { expect, it } from 'vitest';
import { getExpiringThreshold, getNotifyAt, isExpired, isReminderDismissed } from './reminder';

it.each([
  [30, 'Europe/Berlin', '2027-03-11T09:00+01:00'],
  [7, 'Europe/Berlin', '2027-04-03T09:00+02:00'],
  [14, 'America/New_York', '2027-03-27T09:00-04:00'],
])('notifies %i days before 2027-04-10 in %s at %s', (leadDays, timeZone, expected) => {
  expect(getNotifyAt('2027-04-10', leadDays, timeZone)).toEqual(new Date(expected));
});

it.each([
  ['2027-04-10', false],
  ['2027-04-11', true],
])('on %s, isExpired of 2027-04-10 is %s', (today, expected) => {
  expect(isExpired('2027-04-10', today)).toBe(expected);
});

it('counts the next 90 days as expiring', () => {
  expect(getExpiringThreshold('2027-01-07')).toBe('2027-04-07');
});

it.each([
  ['2027-04-10', '2027-04-10', true],
  ['2029-04-10', '2027-04-10', false],
  [null, null, false],
])(
  'for validUntil %s, dismissed for %s, isReminderDismissed is %s',
  (validUntil, reminderDismissedFor, expected) => {
    expect(isReminderDismissed({ validUntil, reminderDismissedFor })).toBe(expected);
  },
);
