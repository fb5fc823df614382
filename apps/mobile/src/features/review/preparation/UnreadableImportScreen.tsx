import { useTranslation } from 'react-i18next';
import { PreparationFailure } from './PreparationFailure';

export function UnreadableImportScreen() {
  const { t } = useTranslation();
  return <PreparationFailure message={t('review.unreadableImport')} />;
}
