import { Platform, Text, TextInput } from 'react-native';
import type { DatePickerProps, NativeViews, PdfViewProps } from '../../src/platform/native-views';

/** Select a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2027-03-31')`. */
function DatePicker({ value, minDate, maxDate, onChange, onClose }: DatePickerProps) {
  function selectDate(date: string): void {
    if (minDate && date < minDate) throw new Error(`date ${date} is before minDate ${minDate}`);
    if (maxDate && date > maxDate) throw new Error(`date ${date} is after maxDate ${maxDate}`);
    onChange(date);
    if (Platform.OS === 'android') onClose();
  }

  return <TextInput testID="date-picker" value={value} onChangeText={selectDate} />;
}

function PdfView({ path }: PdfViewProps) {
  return <Text testID="pdf-view">{path}</Text>;
}

export const fakeViews: NativeViews = { DatePicker, PdfView };
