import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '../../indexing/search-text';
import { SearchField } from '../controls/SearchField';
import { RadioRow } from '../rows/RadioRow';
import { BottomSheet } from '../screen/BottomSheet';
import { SheetList } from '../sheet/SheetList';
import { Text } from '../Text';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string | null;
}

interface OptionPickerProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  selectedValue: unknown;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionPicker<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionPickerProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter(({ label, description }) =>
    normalizeSearchText(`${label} ${description ?? ''}`).includes(normalizeSearchText(query)),
  );
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      isScrollable={false}
      isFullHeight={isSearchable}
      header={
        isSearchable && <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      }
    >
      <SheetList
        data={matchingOptions}
        keyExtractor={({ value }) => String(value)}
        renderRow={({ value, label, description }) => (
          <RadioRow
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onSelect={() => onSelect(value)}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" isCentered>
            {t('common.form.noMatches')}
          </Text>
        }
      />
    </BottomSheet>
  );
}
