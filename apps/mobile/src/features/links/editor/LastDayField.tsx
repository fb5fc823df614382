import {
  addDays,
  DEFAULT_LINK_DURATION_DAYS,
  MAX_LINK_DURATION_DAYS,
  type CalendarDate,
} from '@vault/domain';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { DateField } from '../../../ui/form/DateField';
import type { FieldProps } from '../../../ui/form/use-field';
import { useToday } from '../../../ui/form/use-today';
import { spacing } from '../../../ui/theme/tokens';
import { extendLastDay } from './extend-last-day';

const SUGGESTED_DAY_COUNTS = [7, DEFAULT_LINK_DURATION_DAYS, 90];

interface LastDayFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  /** The quick choices count from this day instead of today. */
  currentLastDay?: CalendarDate;
}

export function LastDayField<Values extends FieldValues, Output>({
  currentLastDay,
  ...fieldProps
}: LastDayFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController(fieldProps);
  const getLastDay = (dayCount: number) => extendLastDay(currentLastDay ?? today, dayCount, today);
  const options = SUGGESTED_DAY_COUNTS.map((dayCount) => ({
    value: dayCount,
    label: t(currentLastDay ? 'links.editor.extension' : 'links.editor.duration', { dayCount }),
  }));

  return (
    <View style={styles.container}>
      <DateField
        {...fieldProps}
        label={t('links.editor.lastDay')}
        hint={t('links.editor.lastDayHint')}
        minDate={today}
        maxDate={addDays(today, MAX_LINK_DURATION_DAYS)}
      />
      <SegmentedControl
        label={t('links.editor.durationChoices')}
        options={options}
        value={SUGGESTED_DAY_COUNTS.find((dayCount) => getLastDay(dayCount) === field.value) ?? 0}
        onChange={(dayCount) => field.onChange(getLastDay(dayCount))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
