import { hasOutdatedRedactions, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/store';
import { Badge } from '../../ui/Badge';
import { selectUploadedDocumentIds } from './link-selectors';

/** Says why recipients do not get `document` yet, even where it is selected. */
export function AvailabilityBadge({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const isUploaded = useAppSelector((state) => selectUploadedDocumentIds(state).has(document.id));
  if (!isUploaded) return <Badge icon="cloud-upload" label={t('links.notUploaded')} />;
  if (!hasOutdatedRedactions(document)) return null;
  return <Badge icon="eye-off" label={t('links.redactionsOutdated')} />;
}
