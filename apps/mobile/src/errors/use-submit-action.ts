import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toFailure, type ErrorCode } from './app-error';
import { useAction, type Action } from './use-action';
import { useFailureMessage } from './use-failure-message';

/** Submits `form`. A failure whose code is in `fieldNamesByCode` becomes that field's error. */
export function useSubmitAction<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
  fieldNamesByCode: Partial<Record<ErrorCode, FieldPath<Input>>>,
): Action {
  const getFailureMessage = useFailureMessage();

  return useAction(
    form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        const failure = toFailure(error);
        const fieldName = fieldNamesByCode[failure.code];
        if (!fieldName) throw error;
        form.setError(fieldName, { message: getFailureMessage(failure) }, { shouldFocus: true });
      }
    }),
  );
}
