import type { FieldValues } from 'react-hook-form';
import { Input } from '../controls/Input';
import { FieldLayout } from './FieldLayout';
import { useField, type FieldProps } from './use-field';

/** Returns other text unchanged, so that it stays in the field and the schema rejects it. */
function parseIntegerText(text: string): number | string | null {
  if (text.trim() === '') return null;
  return /^\d{1,15}$/.test(text.trim()) ? Number(text) : text;
}

/** A field for a non-negative integer, or `null` when blank. */
export function NumberField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, setValue, layoutProps, inputProps } = useField(props);
  return (
    <FieldLayout {...layoutProps}>
      <Input
        {...inputProps}
        inputMode="numeric"
        value={typeof value === 'number' || typeof value === 'string' ? String(value) : ''}
        onChangeText={(text) => setValue(parseIntegerText(text))}
      />
    </FieldLayout>
  );
}
