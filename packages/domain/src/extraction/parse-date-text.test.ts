import { describe, expect, it } from 'vitest';
import { parseDateText } from './parse-date-text';

const REFERENCE_DATE = '2027-01-07';

describe('parseDateText', () => {
  it.each([
    '2024-04-12',
    '2024/4/12',
    '12.04.2024',
    '12/04/2024',
    '12-04-2024',
    '12,04,2024',
    '12 04 2024',
    '12.4.24',
    '12/4/24',
    '  12 . 04 .  2024 ',
    '12.\u00a0April 2024',
    '12.april2024',
    '12 APR 24',
    '12-Apr-2024',
    '12th of April, 2024',
    'April 12, 2024',
    'apr. 12th 2024',
  ])('reads %j as 12 April 2024', (text) => {
    expect(parseDateText(text, REFERENCE_DATE)).toBe('2024-04-12');
  });

  it.each([
    ['1. März 2024', '2024-03-01'],
    ['1. MA\u0308RZ 2024', '2024-03-01'],
    ['1. Maerz 2024', '2024-03-01'],
    ['3. Jänner 2024', '2024-01-03'],
    ['24. Dez. 2024', '2024-12-24'],
  ])('reads the German month in %j', (text, expected) => {
    expect(parseDateText(text, REFERENCE_DATE)).toBe(expected);
  });

  it.each([
    ['1.1.42', '2042-01-01'],
    ['1.1.43', '1943-01-01'],
    ['1.1.00', '2000-01-01'],
  ])('puts the two-digit year of %j at most 15 years ahead', (text, expected) => {
    expect(parseDateText(text, REFERENCE_DATE)).toBe(expected);
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseDateText('29.02.2024', REFERENCE_DATE)).toBe('2024-02-29');
  });

  it.each(['31.02.2024', '29.02.2023', '00.01.2024', '04/25/2024', '12.04.0224'])(
    'returns null for the impossible date %j',
    (text) => {
      expect(parseDateText(text, REFERENCE_DATE)).toBeNull();
    },
  );

  it.each([
    '',
    'März 2016',
    '12.04.',
    '12.04.202',
    '12.04.20245',
    'am 12.04.2024',
    '1.1.24 2.1.24',
  ])('returns null for %j, which is not exactly one complete date', (text) => {
    expect(parseDateText(text, REFERENCE_DATE)).toBeNull();
  });
});
