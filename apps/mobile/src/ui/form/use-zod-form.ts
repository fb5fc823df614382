import { toNestErrors } from '@hookform/resolvers';
import type { TFunction } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { translateIssue } from './translate-issue';

// zodResolver reduces an issue to its code and English message, which loses limits and rule tags.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  t: TFunction,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errorsByPath[issue.path.join('.')] ??= {
        type: issue.code,
        message: translateIssue(issue, t),
      };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** The fields hold the input of `schema`, and `handleSubmit` passes on its parsed output. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({ defaultValues, resolver: createResolver(schema, t) });
}
