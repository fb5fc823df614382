import type { CalendarMonth } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ListRow } from '../rows/ListRow';
import { Sheet } from '../sheet/Sheet';
import { NumberGrid } from './NumberGrid';
import { useToday } from './use-today';

const FUTURE_YEAR_COUNT = 5;
const YEAR_COUNT = 85;
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Newest first. */
function listYears(currentYear: number): number[] {
  return Array.from({ length: YEAR_COUNT }, (_, index) => currentYear + FUTURE_YEAR_COUNT - index);
}

interface MonthPickerProps {
  value: CalendarMonth | null;
  onSelect: (month: CalendarMonth) => void;
}

/** Asks for the year and then the month, so that any month takes two taps. */
export function MonthPicker({ value, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();
  const currentYear = Number(useToday().slice(0, 4));
  const [selectedYear = null, selectedMonth = null] = value?.split('-').map(Number) ?? [];
  const [year, setYear] = useState(selectedYear);

  if (year === null) {
    return (
      <Sheet title={t('common.form.chooseYear')}>
        <NumberGrid
          values={listYears(currentYear)}
          columnCount={5}
          selectedNumber={selectedYear}
          formatLabel={String}
          onSelect={setYear}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('common.form.chooseMonth')}>
      <ListRow
        title={String(year)}
        value={t('common.form.changeYear')}
        hasChevron
        onPress={() => setYear(null)}
      />
      <NumberGrid
        values={MONTH_NUMBERS}
        columnCount={3}
        selectedNumber={year === selectedYear ? selectedMonth : null}
        formatLabel={formatMonthName}
        onSelect={(month) => onSelect(`${year}-${String(month).padStart(2, '0')}`)}
      />
    </Sheet>
  );
}
