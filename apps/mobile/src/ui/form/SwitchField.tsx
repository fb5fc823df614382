import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '../icons';
import { SwitchRow } from '../rows/SwitchRow';
import type { FieldProps } from './use-field';

interface SwitchFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name' | 'label' | 'hint'
> {
  icon?: IconName;
  isDisabled?: boolean;
}

/** A row, so its parent is a `Sheet`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...rowProps
}: SwitchFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={field.value === true}
      onChange={field.onChange}
      {...rowProps}
    />
  );
}
