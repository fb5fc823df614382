import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

  function describeFile(): string {
    if (pageCount === null || sizeBytes === null) return t('errors.file_not_stored');
    const pageCountText = t('review.pageCount', { count: pageCount });
    // A redacted copy consists of page images, so `sizeBytes` says nothing about its size.
    return isRedacted ? pageCountText : `${pageCountText} · ${formatFileSize(sizeBytes)}`;
  }

  return (
    <>
      <WrapRow>
        <Text variant="secondary" color="textMuted" isTabular style={styles.text}>
          {describeFile()}
        </Text>
        {isPrivate && <Badge icon="lock" label={t('review.private')} />}
        {isRedacted && <Badge icon="highlighter" label={t('application.redacted')} />}
      </WrapRow>
      {isRedacted && document.category === 'cv' && (
        <Text variant="secondary" color="textMuted">
          {t('application.redactedCvHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
