import { describe, expect, it } from 'vitest';
import type { Position } from '../timeline/position';
import { suggestPosition } from './suggest-position';

function createPosition(
  fields: Pick<Position, 'id' | 'organisation' | 'startMonth' | 'endMonth'>,
): Position {
  return {
    type: 'job',
    title: 'Electrician',
    note: null,
    updatedAt: '2027-01-07T09:00:00Z',
    ...fields,
  };
}

const POSITIONS = [
  createPosition({
    id: 'apprenticeship',
    organisation: 'Elektro Müller',
    startMonth: '2010-08',
    endMonth: '2013-07',
  }),
  createPosition({
    id: 'studies',
    organisation: 'Hochschule Bremen',
    startMonth: '2014-09',
    endMonth: '2018-08',
  }),
  createPosition({
    id: 'job',
    organisation: 'Elektro Müller GmbH',
    startMonth: '2018-01',
    endMonth: '2022-06',
  }),
  createPosition({ id: 'freelance', organisation: null, startMonth: '2023-01', endMonth: null }),
];

describe('suggestPosition', () => {
  it.each([
    [
      'the only position at the issuer, whatever the date',
      'HOCHSCHULE BREMEN',
      '2024-01-01',
      'studies',
    ],
    [
      "the issuer's position that covers the date",
      'Elektro Mueller GmbH & Co. KG',
      '2018-03-01',
      'job',
    ],
    ['a position that ended shortly before the date', null, '2022-07-04', 'job'],
    ['the current position for another issuer', 'Hochschule Fulda', '2024-04-12', 'freelance'],
  ])('suggests %s', (_, issuer, issueDate, expectedId) => {
    expect(suggestPosition({ issuer, issueDate }, POSITIONS)?.id).toBe(expectedId);
  });

  it.each([
    ['two positions cover the date', 'Hubwerk GmbH', '2018-03-01'],
    ['the issuer has two positions and the date is unknown', 'Elektro Müller', null],
    ['the date is in a gap', null, '2022-11-15'],
    ['the issuer shares only a generic word', 'Hochschule', null],
    ['neither field is known', null, null],
  ])('returns null when %s', (_, issuer, issueDate) => {
    expect(suggestPosition({ issuer, issueDate }, POSITIONS)).toBeNull();
  });
});
