import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDocument, createLink } from '../../test/factories';
import { addDays, getCalendarDate } from '../calendar/calendar';
import type { VaultDocument } from '../documents/document';
import type { Link } from './link';
import { getLinkExpiry, getLinkState, isAllowedLastDay } from './link-state';
import { isDocumentServable, isLiveForPosition } from './visibility';

const redactions = [{ pageIndex: 0, left: 0, top: 0, width: 1, height: 1 }];

it.each([
  ['active', '2027-03-31T21:59:59.999Z', 'active'],
  ['active', '2027-03-31T22:00:00.000Z', 'expired'],
  ['withdrawn', '2027-01-07T11:00:00.000Z', 'withdrawn'],
  ['withdrawn', '2028-01-07T11:00:00.000Z', 'withdrawn'],
] as const)('gives a link that was %s at %s the state %s', (state, now, expected) => {
  expect(getLinkState({ state, expiresAt: '2027-03-31T22:00:00Z' }, new Date(now))).toBe(expected);
});

it('ends a link with its last day, on any date and where clocks change at midnight', () => {
  const timeZones = [
    'Europe/Berlin',
    'America/Santiago',
    'America/Havana',
    'Atlantic/Azores',
    'Pacific/Kiritimati',
  ];
  const property = fc.property(fc.nat(365), fc.constantFrom(...timeZones), (dayCount, timeZone) => {
    const lastDay = addDays('2027-01-01', dayCount);

    const expiresAt = getLinkExpiry(lastDay, timeZone);

    expect(getCalendarDate(new Date(expiresAt.getTime() - 1), timeZone)).toBe(lastDay);
    expect(getCalendarDate(expiresAt, timeZone)).toBe(addDays(lastDay, 1));
  });
  // On the day after 2027-10-30 (day 302), the Azores have midnight twice.
  fc.assert(property, { seed: 1, numRuns: 300, examples: [[302, 'Atlantic/Azores']] });
});

it.each([
  ['2027-01-06', false],
  ['2027-01-07', true],
  ['2028-01-07', true],
  ['2028-01-08', false],
])('on 2027-01-07, isAllowedLastDay of %s is %s', (lastDay, expected) => {
  expect(isAllowedLastDay(lastDay, '2027-01-07')).toBe(expected);
});

it.each<[string, Partial<VaultDocument>, boolean]>([
  ['a stored certificate', {}, true],
  ['a private document', { isPrivate: true }, false],
  ['a pay slip', { category: 'payslip' }, false],
  ['an identity document', { category: 'id' }, false],
  ['a document without a file', { fileSha256: null }, false],
  ['boxes on the current file', { redactions, redactedFileSha256: 'current' }, true],
  ['boxes on another file', { redactions, redactedFileSha256: 'other' }, false],
  ['boxes on no file', { redactions, redactedFileSha256: null }, false],
  ['no boxes on the current file', { redactedFileSha256: 'current' }, true],
  ['no boxes on another file', { redactedFileSha256: 'other' }, false],
])('decides isDocumentServable for %s', (_name, fields, expected) => {
  expect(isDocumentServable(createDocument(fields))).toBe(expected);
});

it.each<[Partial<Link>, boolean]>([
  [{ state: 'active' }, true],
  [{ state: 'expired' }, true],
  [{ state: 'withdrawn' }, false],
  [{ includeNewDocuments: false }, false],
  [{ positionIds: ['other'] }, false],
])('for a link with %j, isLiveForPosition is %s', (fields, expected) => {
  expect(isLiveForPosition(createLink(fields), 'position')).toBe(expected);
});
