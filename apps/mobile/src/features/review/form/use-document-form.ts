import type { ExtractedFields } from '@vault/domain';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useLocale } from '../../../i18n/use-locale';
import { selectCertTypes, selectPositions } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { useZodForm } from '../../../ui/form/use-zod-form';
import {
  createFormSchema,
  FORM_FIELD_NAMES,
  resolveFormValues,
  type FormValues,
} from './form-values';

interface DocumentFormOptions {
  initialValues: FormValues;
  extractedFields: ExtractedFields | null;
  /** Replaces a blank title. An empty string makes the title required. */
  defaultTitle: string;
}

export type DocumentForm = ReturnType<typeof useDocumentForm>;

/**
 * `values` is derived by `resolveFormValues`, and react-hook-form only displays and validates it.
 * The first effect copies the user's edits out of the form, the second copies `values` into it.
 */
export function useDocumentForm({
  initialValues,
  extractedFields,
  defaultTitle,
}: DocumentFormOptions) {
  const locale = useLocale();
  const certTypes = useAppSelector((state) => selectCertTypes(state, locale));
  const positions = useAppSelector(selectPositions);
  const schema = useMemo(() => createFormSchema(defaultTitle), [defaultTitle]);
  const { control, getValues, handleSubmit, setValue, subscribe } = useZodForm(
    schema,
    initialValues,
  );
  const [userValues, setUserValues] = useState<Partial<FormValues>>({});
  const values = useMemo(
    () => resolveFormValues({ initialValues, extractedFields, userValues, certTypes, positions }),
    [initialValues, extractedFields, userValues, certTypes, positions],
  );

  const enterValues = useCallback(
    (changes: Partial<FormValues>) => setUserValues((previous) => ({ ...previous, ...changes })),
    [],
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback(event) {
          const name = FORM_FIELD_NAMES.find((fieldName) => fieldName === event.name);
          // Events that `setValue` causes have no `type`.
          if (name && event.type === 'change') enterValues({ [name]: event.values[name] });
        },
      }),
    [enterValues, subscribe],
  );

  useLayoutEffect(() => {
    for (const name of FORM_FIELD_NAMES) {
      if (getValues(name) !== values[name]) setValue(name, values[name]);
    }
  }, [getValues, setValue, values]);

  const hasUserInput = Object.keys(userValues).length > 0;
  return {
    control,
    handleSubmit,
    values,
    enterValues,
    hasUserInput,
    defaultTitle,
    certTypes,
    positions,
  };
}
