import { IANAZone } from 'luxon';
import { z } from 'zod';
import { tagRule } from './rules';

const MAX_EMAIL_LENGTH = 254;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;
const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

const userTextSchema = z
  .string()
  .trim()
  .normalize('NFC')
  // PostgreSQL rejects U+0000 in text.
  .refine((text) => !text.includes('\0'), tagRule('nullCharacter'));

export function createRequiredTextSchema(maxLength: number) {
  return userTextSchema.min(1).max(maxLength);
}

/** Accepts what `schema` accepts, and maps `null` or a blank string to `null`. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

export function createOptionalTextSchema(maxLength: number) {
  return userTextSchema
    .max(maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}

/** Lower-cased because ids are compared as strings and appear in storage keys. */
export const idSchema = z.uuid().toLowerCase();

/** Reads full-width digits, and drops the spaces, dashes and invisible marks of pasted text. */
export const digitsSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, ''));

/** zod's pattern allows only ASCII letters, which would refuse a domain such as müller.de. */
function isEmailAddress(email: string): boolean {
  return z.regexes.email.test(email.replace(/@.*/, (domain) => domain.replace(/\p{L}/gu, 'a')));
}

export const emailSchema = z
  .string()
  .refine((email) => !/[\r\n]/.test(email), { ...tagRule('invalidEmail'), abort: true })
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(isEmailAddress, tagRule('invalidEmail'))
  .meta({ format: 'email' });

export const calendarDateSchema = z
  .string()
  .trim()
  .refine(
    (date) => z.regexes.date.test(date) && SUPPORTED_YEAR_PATTERN.test(date),
    tagRule('invalidDate'),
  )
  .meta({ format: 'date' });

export const calendarMonthSchema = z
  .string()
  .trim()
  .min(1, { abort: true })
  .refine(
    (month) => MONTH_PATTERN.test(month) && SUPPORTED_YEAR_PATTERN.test(month),
    tagRule('invalidMonth'),
  )
  .meta({ pattern: MONTH_PATTERN.source });

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64, { abort: true })
  .refine((name) => IANAZone.isValidZone(name), tagRule('invalidTimeZone'));

export const sha256Schema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);
