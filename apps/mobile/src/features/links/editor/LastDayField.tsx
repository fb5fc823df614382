import { addDays, DEFAULT_LINK_DURATION_DAYS, MAX_LINK_DURATION_DAYS } from '@vault/domain';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { DateField } from '../../../ui/form/DateField';
import type { FieldProps } from '../../../ui/form/use-field';
import { useToday } from '../../../ui/form/use-today';
import { spacing } from '../../../ui/theme/tokens';
import { WrapRow } from '../../../ui/WrapRow';

const SUGGESTED_DAY_COUNTS = [7, DEFAULT_LINK_DURATION_DAYS, 90, MAX_LINK_DURATION_DAYS];

export function LastDayField<Values extends FieldValues, Output>(
  fieldProps: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController(fieldProps);
  return (
    <View style={styles.container}>
      <DateField
        {...fieldProps}
        label={t('links.editor.lastDay')}
        hint={t('links.editor.lastDayHint')}
        minDate={today}
        maxDate={addDays(today, MAX_LINK_DURATION_DAYS)}
      />
      <WrapRow>
        {SUGGESTED_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('links.editor.duration', { dayCount })}
            isSelected={field.value === addDays(today, dayCount)}
            onPress={() => field.onChange(addDays(today, dayCount))}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
