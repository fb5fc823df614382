import { getViolatedRule, idSchema, type ValidationRule } from '@vault/domain';
import { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

const RULE_DESCRIPTIONS: Record<ValidationRule, string> = {
  dateInFuture: 'must not be in the future',
  endBeforeStart: 'must not precede startMonth',
  expiryOutOfRange: 'must be within MAX_LINK_DURATION_DAYS from today',
  invalidCode: 'expected 6 digits',
  invalidDate: 'expected an existing date from 1900 to 2199 as yyyy-mm-dd',
  invalidEmail: 'expected an e-mail address',
  invalidMonth: 'expected a month from 1900 to 2199 as yyyy-mm',
  invalidPin: 'expected 4 to 6 digits',
  invalidTimeZone: 'expected an IANA time zone such as Europe/Berlin',
  nullCharacter: 'must not contain U+0000',
  validUntilBeforeIssueDate: 'must not precede issueDate',
};

export const idParamsSchema = z.object({ id: idSchema });
export const noContentResponse = { 204: z.undefined().describe('Done') };

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_union') {
    const alternatives = issue.errors
      .flat()
      .map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }));
    return [...new Set(alternatives.map(describeIssue))].join(' or ');
  }
  const rule = getViolatedRule(issue);
  return `${issue.path.join('.') || 'body'}: ${rule ? RULE_DESCRIPTIONS[rule] : issue.message}`;
}

/** Returns the parsed `input`, or throws `invalid_request` naming the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new ApiError('invalid_request', issues.map(describeIssue).join('; '));
}

/** Unknown fields are ignored, but ignoring `is_private` or `PIN` would expose documents. */
export function compileFieldSpellingAssertion(schema: z.ZodType): (body: unknown) => void {
  const fieldNames = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  const namesByFoldedName = new Map(fieldNames.map((name) => [foldFieldName(name), name]));

  return function assertFieldSpelling(body) {
    if (typeof body !== 'object' || body === null) return;
    for (const name of Object.keys(body)) {
      const expectedName = namesByFoldedName.get(foldFieldName(name)) ?? name;
      if (name !== expectedName) {
        throw new ApiError('invalid_request', `${name}: expected the field name ${expectedName}`);
      }
    }
  };
}

function foldFieldName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}
