import { memo, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../ui/controls/SearchField';

interface DocumentSearchFieldProps {
  onQueryChange: (query: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** Holds its own text, so that a keystroke appears without waiting for the list to render. */
export const DocumentSearchField = memo(function DocumentSearchField({
  onQueryChange,
  onFocusChange,
}: DocumentSearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function changeText(changedText: string): void {
    setText(changedText);
    // Mounting rows takes far longer than matching, so the next keystroke may interrupt it.
    startTransition(() => onQueryChange(changedText));
  }

  return (
    <SearchField
      label={t('vault.search')}
      value={text}
      onChange={changeText}
      onFocusChange={onFocusChange}
    />
  );
});
