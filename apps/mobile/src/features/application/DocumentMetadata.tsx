import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { WrapRow } from '../../ui/WrapRow';

/** The lines below a document's title in the lists of an application. */
export function DocumentMetadata({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { pageCount, sizeBytes, redactions } = document;
  const isPrivate = isPrivateDocument(document);
  const isRedacted = redactions.length > 0;

  return (
    <>
      <Text variant="secondary" color="textMuted" isTabular>
        {pageCount === null || sizeBytes === null
          ? t('errors.file_not_stored')
          : `${t('review.pageCount', { count: pageCount })} · ${formatFileSize(sizeBytes)}`}
      </Text>
      {(isPrivate || isRedacted) && (
        <WrapRow>
          {isPrivate && <Badge icon="lock" label={t('review.private')} />}
          {isRedacted && <Badge icon="highlighter" label={t('application.redacted')} />}
        </WrapRow>
      )}
      {isRedacted && document.category === 'cv' && (
        <Text variant="secondary" color="textMuted">
          {t('application.redactedCvHint')}
        </Text>
      )}
    </>
  );
}
