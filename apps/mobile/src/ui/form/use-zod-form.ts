import { toNestErrors } from '@hookform/resolvers';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { translateIssue } from './translate-issue';

// The key for an issue without a path. handleSubmit would ignore an error under `root`.
const FORM_ERROR_PATH = 'form';
// Distinguishes the resolver's errors from API errors that a screen passes to setError.
const SCHEMA_ERROR_TYPE = 'schema';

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
      errorsByPath[issue.path.join('.') || FORM_ERROR_PATH] ??= {
        type: SCHEMA_ERROR_TYPE,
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
  const form = useForm({ defaultValues, resolver: createResolver(schema, t) });
  const { getFieldState, subscribe, trigger } = form;

  // react-hook-form revalidates only the edited field, but setValue or an edit of another field
  // (startMonth for endBeforeStart) can also correct an error.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          const names = Object.keys(errors) as FieldPath<Input>[];
          const invalidNames = names.filter(
            (name) => getFieldState(name).error?.type === SCHEMA_ERROR_TYPE,
          );
          if (invalidNames.length > 0) void trigger(invalidNames);
        },
      }),
    [getFieldState, subscribe, trigger],
  );

  return form;
}
