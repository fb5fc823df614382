import { getViolatedRule } from '@vault/domain';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

function translateTooSmall({ origin, minimum }: z.core.$ZodIssueTooSmall, t: TFunction): string {
  const limit = Number(minimum);
  if (origin === 'array') return t('validation.tooFew', { limit });
  if (origin !== 'string') return t('validation.tooSmall', { limit });
  return limit === 1 ? t('validation.required') : t('validation.tooShort', { limit });
}

function translateTooBig({ origin, maximum }: z.core.$ZodIssueTooBig, t: TFunction): string {
  const limit = Number(maximum);
  if (origin === 'array') return t('validation.tooMany', { limit });
  if (origin !== 'string') return t('validation.tooLarge', { limit });
  return t('validation.tooLong', { limit });
}

export function translateIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  const rule = getViolatedRule(issue);
  if (rule) return t(`validation.rules.${rule}`);

  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue, t);
    case 'too_big':
      return translateTooBig(issue, t);
    case 'invalid_type':
      return issue.expected === 'int' || issue.expected === 'number'
        ? t('validation.wholeNumber')
        : t('validation.required');
    case 'invalid_value':
      return t('validation.choiceRequired');
    default:
      return t('validation.invalid');
  }
}
