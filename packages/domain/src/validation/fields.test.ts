import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { oneTimeCodeSchema } from '../api/auth';
import { pinSchema } from '../links/link';
import {
  allowBlank,
  calendarDateSchema,
  calendarMonthSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  timeZoneSchema,
} from './fields';
import { getViolatedRule } from './rules';

const SCHEMAS = {
  code: oneTimeCodeSchema,
  date: calendarDateSchema,
  email: emailSchema,
  id: idSchema,
  month: calendarMonthSchema,
  optionalDate: allowBlank(calendarDateSchema),
  optionalText: createOptionalTextSchema(200),
  pin: pinSchema,
  text: createRequiredTextSchema(6),
  timeZone: timeZoneSchema,
};

it.each([
  ['text', ' Mu\u0308ller\u00a0', 'Müller'],
  ['optionalText', ' \n', null],
  ['optionalDate', ' ', null],
  ['date', ' 2024-02-29 ', '2024-02-29'],
  ['month', ' 2019-03 ', '2019-03'],
  ['email', " Mara.O'Neill+Jobs@Example.ORG ", "mara.o'neill+jobs@example.org"],
  ['id', '9B1DEB4D-3B7D-4BAD-9BDD-2B0D7B3DCB6D', '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d'],
  ['email', 'Jana@Mu\u0308ller.de', 'jana@müller.de'],
  ['pin', '00 42', '0042'],
  ['pin', '００４２', '0042'],
  ['pin', '\u202a048–291\u202c', '048291'],
  ['timeZone', ' Asia/Tokyo ', 'Asia/Tokyo'],
  ['code', '012-345\n', '012345'],
] as const)('normalises the %s %j to %j', (schemaName, input, expected) => {
  expect(SCHEMAS[schemaName].parse(input)).toBe(expected);
});

it.each([
  ['text', 'a\0b', 'nullCharacter'],
  ['date', '2023-02-29', 'invalidDate'],
  ['date', '0024-04-12', 'invalidDate'],
  ['optionalDate', '2024-04-12T00:00:00Z', 'invalidDate'],
  ['month', '2019-13', 'invalidMonth'],
  ['month', '0019-03', 'invalidMonth'],
  ['email', 'mara@example', 'invalidEmail'],
  ['email', 'mara@example.org\r\n', 'invalidEmail'],
  ['email', 'jürgen@example.org', 'invalidEmail'],
  ['pin', '123', 'invalidPin'],
  ['pin', '1234567', 'invalidPin'],
  ['code', '12345a', 'invalidCode'],
  ['timeZone', 'system', 'invalidTimeZone'],
] as const)('refuses the %s %j with the rule %s', (schemaName, input, expectedRule) => {
  const { error } = SCHEMAS[schemaName].safeParse(input);

  expect(error?.issues.map(getViolatedRule)).toEqual([expectedRule]);
});

describe('for any input', () => {
  it('gives the server the text that the phone has already parsed', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const parsedText = SCHEMAS.optionalText.parse(text);

      expect(SCHEMAS.optionalText.parse(parsedText)).toBe(parsedText);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('accepts exactly the dates that exist', () => {
    const parts = [fc.integer({ min: 1900, max: 2199 }), fc.nat(13), fc.nat(32)] as const;
    const property = fc.property(...parts, (year, month, day) => {
      const text = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
      const isRealDate = new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(text);

      expect(calendarDateSchema.safeParse(text).success).toBe(isRealDate);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
