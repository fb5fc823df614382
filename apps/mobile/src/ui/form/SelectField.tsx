import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout } from './FieldLayout';
import { OptionPicker, type SelectOption } from './OptionPicker';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './use-field';

interface SelectFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<
  Values,
  Output
> {
  options: readonly SelectOption<Value>[];
  /** Adds a first option with this label, which sets the value to `null`. */
  nullLabel?: string;
}

export function SelectField<Values extends FieldValues, Output, Value extends string | number>({
  options,
  nullLabel,
  ...fieldProps
}: SelectFieldProps<Values, Output, Value>) {
  const { t } = useTranslation();
  const { value, setValue, layoutProps, stateProps } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value | null) {
    setValue(selectedValue);
    setIsOpen(false);
  }

  return (
    <FieldLayout {...layoutProps}>
      <PickerButton
        {...stateProps}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={nullLabel ?? t('common.form.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker<Value | null>
          title={fieldProps.label}
          options={nullLabel ? [{ value: null, label: nullLabel }, ...options] : options}
          selectedValue={value ?? null}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  );
}
