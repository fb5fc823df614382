import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { useLocale } from '../../../i18n/use-locale';
import { useAppNavigation } from '../../../navigation/routes';
import { selectCertTypes, selectPosition } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { DetailRow } from '../../../ui/rows/DetailRow';
import { ListRow } from '../../../ui/rows/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';

export function DocumentFieldsSheet({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { id, issuer, issueDate, validUntil } = document;
  const position = useAppSelector((state) => selectPosition(state, document.positionId));
  const certType = useAppSelector((state) =>
    selectCertTypes(state, locale).find(({ code }) => code === document.certType),
  );
  const positionName = position
    ? [position.title, position.organisation].filter(Boolean).join(' · ')
    : t('review.noPosition');

  return (
    <Sheet title={t('review.details')}>
      {issuer !== null && <DetailRow label={t('review.issuer')} value={issuer} />}
      {issueDate !== null && (
        <DetailRow label={t('review.issueDate')} value={formatDate(issueDate)} />
      )}
      {certType && <DetailRow label={t('review.certType')} value={certType.name} />}
      {validUntil !== null && (
        <DetailRow label={t('review.validUntil')} value={formatDate(validUntil)} />
      )}
      <DetailRow label={t('review.position')} value={positionName} />
      <ListRow
        icon="pencil"
        title={t('common.edit')}
        hasChevron
        onPress={() => navigation.navigate('DocumentEdit', { documentId: id })}
      />
    </Sheet>
  );
}
