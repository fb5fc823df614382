import { getViolatedRule, type Locale } from '@vault/domain';
import { z } from 'zod';
import { parseInput } from '../http/validation';
import { PAGE_TEXTS } from './texts';

/** What a form needs to show a refused submission again, by field name. */
export interface FormState {
  values: Partial<Record<string, string>>;
  errors: Partial<Record<string, string>>;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

// Browsers submit each line break as CR LF.
const bodySchema = z
  .record(
    z.string(),
    z.string().overwrite((value) => value.replaceAll('\r\n', '\n')),
  )
  .default({});

/** `data` is `undefined` when a field is invalid. `labels` name the fields in the messages. */
export function parseForm<Data>(
  schema: z.ZodType<Data>,
  body: unknown,
  { locale, labels }: { locale: Locale; labels: Record<string, string> },
): FormState & { data: Data | undefined } {
  const values = parseInput(bodySchema, body);
  const { data, error } = schema.safeParse(values);
  const errors: FormState['errors'] = {};
  for (const issue of error?.issues ?? []) {
    const name = String(issue.path[0]);
    const label = labels[name] ?? name;
    errors[name] ??= values[name]?.trim()
      ? translateIssue(issue, label, locale)
      : PAGE_TEXTS[locale].fieldErrors.required(label);
  }
  return { data, values, errors };
}

function translateIssue(issue: z.core.$ZodIssue, label: string, locale: Locale): string {
  const texts = PAGE_TEXTS[locale].fieldErrors;
  if (issue.code === 'too_big') return texts.tooLong(label, Number(issue.maximum));
  const rule = getViolatedRule(issue);
  const hasOwnText = rule === 'invalidEmail' || rule === 'invalidPin' || rule === 'invalidCode';
  return hasOwnText ? texts[rule] : texts.invalid(label);
}
