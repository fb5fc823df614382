import type { z } from 'zod';

const VALIDATION_RULES = [
  'dateInFuture',
  'endBeforeStart',
  'expiryOutOfRange',
  'invalidCode',
  'invalidDate',
  'invalidEmail',
  'invalidMonth',
  'invalidPin',
  'invalidTimeZone',
  'nullCharacter',
  'validUntilBeforeIssueDate',
] as const;

export type ValidationRule = (typeof VALIDATION_RULES)[number];

/** Returns `refine` options that tag the issue with `rule`, so that forms can translate it. */
export function tagRule(rule: ValidationRule, path: string[] = []) {
  return { params: { rule }, path };
}

export function getViolatedRule(issue: z.core.$ZodIssue): ValidationRule | undefined {
  if (issue.code !== 'custom') return undefined;
  return VALIDATION_RULES.find((rule) => rule === issue.params?.rule);
}
