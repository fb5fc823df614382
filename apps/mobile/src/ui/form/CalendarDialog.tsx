import type { CalendarDate } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../controls/Button';
import { BottomSheet } from '../screen/BottomSheet';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

interface CalendarDialogProps {
  title: string;
  initialDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The system's date picker: its own dialog on Android, and inside a bottom sheet on iOS. */
export function CalendarDialog({
  title,
  initialDate,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: CalendarDialogProps) {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform().views;
  const { colors } = useTheme();
  const locale = useLocale();
  const [date, setDate] = useState(initialDate);
  const pickerProps = {
    value: date,
    minDate,
    maxDate,
    locale,
    accentColor: colors.accent,
    onClose,
  };

  if (Platform.OS === 'android') return <DatePicker {...pickerProps} onChange={onSelect} />;

  function changeDate(changedDate: CalendarDate) {
    setDate(changedDate);
    onSelect(changedDate);
  }

  // The inline calendar reports no change for a tap on the preselected day.
  function confirmDate() {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
    >
      <View style={styles.calendar}>
        <DatePicker {...pickerProps} onChange={changeDate} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The inline calendar needs the full width of a 320 pt screen.
  calendar: { alignItems: 'center', marginHorizontal: -spacing.lg },
});
