import { useTranslation } from 'react-i18next';
import type { ScanTarget } from '../../navigation/routes';
import { selectDocument, selectPosition } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';

/** Names the document or position that the scan is for. */
export function ScanTargetBanner({ target }: { target: ScanTarget }) {
  const { t } = useTranslation();
  const documentId = target.replacedDocumentId ?? target.renewedDocumentId;
  const record = useAppSelector((state) =>
    documentId
      ? selectDocument(state, documentId)
      : selectPosition(state, target.positionId ?? null),
  );
  if (!record) return null;

  const { title } = record;
  if (target.replacedDocumentId) return <Banner message={t('scanner.forReplacement', { title })} />;
  if (target.renewedDocumentId) return <Banner message={t('scanner.forRenewal', { title })} />;
  return <Banner message={t('scanner.forPosition', { title })} />;
}
