import type { CalendarMonth } from '@vault/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../controls/Button';
import { BottomSheet } from '../screen/BottomSheet';
import { FieldLayout } from './FieldLayout';
import { MonthPicker } from './MonthPicker';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './use-field';

interface MonthFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  placeholder?: string;
}

/** A field for `yyyy-mm`. With `isOptional`, the user can clear it to `null`. */
export function MonthField<Values extends FieldValues, Output>({
  placeholder,
  ...fieldProps
}: MonthFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { value, setValue, layoutProps, stateProps } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const month = typeof value === 'string' && value !== '' ? value : null;

  function selectMonth(selectedMonth: CalendarMonth | null) {
    setValue(selectedMonth);
    setIsOpen(false);
  }

  const clearButton = (
    <Button variant="secondary" label={t('common.form.clear')} onPress={() => selectMonth(null)} />
  );
  return (
    <FieldLayout {...layoutProps}>
      <PickerButton
        {...stateProps}
        valueText={month === null ? undefined : formatMonth(month)}
        placeholder={placeholder ?? t('common.form.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          isVisible
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          footer={fieldProps.isOptional && month !== null && clearButton}
        >
          <MonthPicker value={month} onSelect={selectMonth} />
        </BottomSheet>
      )}
    </FieldLayout>
  );
}
