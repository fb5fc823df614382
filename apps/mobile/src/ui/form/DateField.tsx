import { calendarDateSchema, parseDateText, type CalendarDate } from '@vault/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { IconButton } from '../controls/IconButton';
import { Input } from '../controls/Input';
import { CalendarDialog } from './CalendarDialog';
import { FieldLayout } from './FieldLayout';
import { useField, type FieldProps } from './use-field';
import { useToday } from './use-today';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** `minDate` and `maxDate` limit the calendar only. The schema validates typed dates. */
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

function clampDate(date: CalendarDate, minDate = date, maxDate = date): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/**
 * A field for `yyyy-mm-dd`, or `null` when blank. Unparsable text is stored unchanged, so that it
 * stays in the field and `calendarDateSchema` rejects it.
 */
export function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { value, setValue, layoutProps, inputProps } = useField(fieldProps);
  // The text being typed. It is shown until the field loses the focus or its value is replaced.
  const [draft, setDraft] = useState<{ text: string; value: string | null } | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const date = calendarDateSchema.safeParse(value).data;
  const storedText = typeof value === 'string' ? value : '';
  const formattedText = date ? formatDate(date) : storedText;

  function changeText(text: string) {
    const parsedValue = text.trim() === '' ? null : (parseDateText(text, today) ?? text);
    setDraft({ text, value: parsedValue });
    setValue(parsedValue);
  }

  function handleBlur() {
    setDraft(null);
    inputProps.onBlur();
  }

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  return (
    <FieldLayout {...layoutProps}>
      <Input
        {...inputProps}
        value={draft && draft.value === value ? draft.text : formattedText}
        placeholder={t('common.form.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={changeText}
        onBlur={handleBlur}
        trailing={
          <IconButton
            icon="calendar"
            label={t('common.form.openCalendar', { label: fieldProps.label })}
            onPress={openCalendar}
          />
        }
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={fieldProps.label}
          initialDate={clampDate(date ?? today, minDate, maxDate)}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={setValue}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </FieldLayout>
  );
}
