import type { CalendarMonth } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ListRow } from '../rows/ListRow';
import { Sheet } from '../sheet/Sheet';
import { NumberGrid } from './NumberGrid';
import { useToday } from './use-today';

const FUTURE_YEAR_COUNT = 5;
const DECADE_COUNT = 9;

/** Returns the first year of each selectable decade, newest first. */
function listDecades(currentYear: number): number[] {
  const lastDecade = Math.floor((currentYear + FUTURE_YEAR_COUNT) / 10) * 10;
  return Array.from({ length: DECADE_COUNT }, (_, index) => lastDecade - index * 10);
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
        {listDecades(currentYear).map((decade) => (
          <NumberGrid
            key={decade}
            firstNumber={decade}
            cellCount={decade > currentYear ? FUTURE_YEAR_COUNT : 10}
            columnCount={5}
            selectedNumber={selectedYear}
            formatLabel={String}
            onSelect={setYear}
          />
        ))}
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
        firstNumber={1}
        cellCount={12}
        columnCount={3}
        selectedNumber={year === selectedYear ? selectedMonth : null}
        formatLabel={formatMonthName}
        onSelect={(month) => onSelect(`${year}-${String(month).padStart(2, '0')}`)}
      />
    </Sheet>
  );
}
