import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/controls/Chip';
import { WrapRow } from '../../ui/WrapRow';
import { DOCUMENT_FILTERS, type DocumentFilter } from './document-filters';

interface FilterChipsProps {
  filters: DocumentFilter[];
  onChange: (filters: DocumentFilter[]) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();

  function toggleFilter(filter: DocumentFilter): void {
    const otherFilters = filters.filter((other) => other !== filter);
    onChange(filters.includes(filter) ? otherFilters : [...otherFilters, filter]);
  }

  return (
    <WrapRow>
      {DOCUMENT_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`vault.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </WrapRow>
  );
});
