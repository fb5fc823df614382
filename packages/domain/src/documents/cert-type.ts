import { z } from 'zod';
import { addMonths, type CalendarDate } from '../calendar/calendar';
import type { Locale } from '../profile/locale';
import { createRequiredTextSchema } from '../validation/fields';
import { DEFAULT_CERT_TYPES } from './default-cert-types';

/** A default type's code, or a client-generated UUID for the user's own type. */
export const certTypeCodeSchema = z.string().regex(/^[a-z0-9_-]{1,40}$/);

export const certTypeSchema = z.object({
  code: z.string(),
  name: z.string(),
  validityMonths: z.number(),
});

/** The `name` of a default type is fixed, so it is ignored for those. */
export const certTypeInputSchema = z.object({
  name: createRequiredTextSchema(120),
  validityMonths: z.int().min(1).max(600),
});

export type CertType = z.infer<typeof certTypeSchema>;
export type CertTypeInput = z.infer<typeof certTypeInputSchema>;

export function isDefaultCertType(code: string): boolean {
  return DEFAULT_CERT_TYPES.some((certType) => certType.code === code);
}

/** Returns the default types, named in `locale` and with the user's periods, then the user's own. */
export function resolveCertTypes(userCertTypes: readonly CertType[], locale: Locale): CertType[] {
  const defaultCertTypes = DEFAULT_CERT_TYPES.map(({ code, names, validityMonths }) => ({
    code,
    name: names[locale],
    validityMonths:
      userCertTypes.find((certType) => certType.code === code)?.validityMonths ?? validityMonths,
  }));
  return [...defaultCertTypes, ...userCertTypes.filter(({ code }) => !isDefaultCertType(code))];
}

/** Returns `issueDate` plus the period of `certType`, or `null` when either is unknown. */
export function computeValidUntil(
  { issueDate, certType }: { issueDate?: CalendarDate | null; certType?: string | null },
  certTypes: readonly CertType[],
): CalendarDate | null {
  const validityMonths = certTypes.find(({ code }) => code === certType)?.validityMonths;
  return issueDate && validityMonths ? addMonths(issueDate, validityMonths) : null;
}
