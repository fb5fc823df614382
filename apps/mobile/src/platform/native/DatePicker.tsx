import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  type CalendarDate,
  getCalendarDate,
  getInstantAtHour,
  SYSTEM_TIME_ZONE,
} from '@vault/domain';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../native-views';

// The pickers take instants. At noon, a historical offset on which Hermes and the OS disagree
// cannot change the day.
function getNoon(date: CalendarDate): Date {
  return getInstantAtHour(date, 12, SYSTEM_TIME_ZONE);
}

function getPickerDates({ value, minDate, maxDate }: DatePickerProps) {
  return {
    value: getNoon(value),
    minimumDate: minDate ? getNoon(minDate) : undefined,
    maximumDate: maxDate ? getNoon(maxDate) : undefined,
  };
}

function InlineDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getPickerDates(props)}
      mode="date"
      display="inline"
      locale={props.locale}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(getCalendarDate(date, SYSTEM_TIME_ZONE))}
    />
  );
}

// The library's Android component resets the open dialog whenever a callback's identity changes.
function DialogDatePicker(props: DatePickerProps) {
  const closeDialog = useEffectEvent((date: Date | null) => {
    if (date) props.onChange(getCalendarDate(date, SYSTEM_TIME_ZONE));
    props.onClose();
  });
  const getInitialDates = useEffectEvent(() => getPickerDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: 'date',
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(null),
      onError: () => closeDialog(null),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
