import { getViolatedRule, idSchema } from '@vault/domain';
import { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

export const idParamsSchema = z.object({ id: idSchema });
export const noContentResponse = { 204: z.undefined().describe('Done') };

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_union') {
    const alternatives = issue.errors
      .flat()
      .map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }));
    return alternatives.map(describeIssue).join(' or ');
  }
  return `${issue.path.join('.') || 'body'}: ${getViolatedRule(issue) ?? issue.message}`;
}

/** Returns the parsed `input`, or throws `invalid_request` naming the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new ApiError('invalid_request', issues.map(describeIssue).join('; '));
}
