import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/screen/Screen';

/** Replaces a detail screen whose record was deleted, for example on another phone. */
export function MissingRecordScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="search" title={t('errors.not_found')} />
    </Screen>
  );
}
