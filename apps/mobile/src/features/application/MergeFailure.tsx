import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/app-error';
import { FailureBanner } from '../../errors/FailureBanner';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/rows/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { isRetryable } from '../redaction/server-copy/pdf-downloads';
import { DocumentMetadata } from './DocumentMetadata';

interface MergeFailureProps {
  failure: Failure;
  documents: VaultDocument[];
  onRetry: () => void;
}

export function MergeFailure({ failure, documents, onRetry }: MergeFailureProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const navigation = useAppNavigation();
  const { documentIds = [], sizeBytes = 0 } = failure.details ?? {};
  const largestDocuments = documentIds.flatMap((documentId) =>
    documents.filter(({ id }) => id === documentId),
  );
  const footer = isRetryable(failure) ? (
    <Button label={t('common.retry')} onPress={onRetry} />
  ) : (
    <Button label={t('application.change')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      <FailureBanner failure={failure} title={t('application.failed')} />
      {failure.code === 'merge_too_large' && (
        <>
          <Text>{t('application.tooLarge', { size: formatFileSize(sizeBytes) })}</Text>
          <Sheet title={t('application.largestDocuments')}>
            {largestDocuments.map((document, index) => (
              <ListRow key={document.id} title={`${index + 1}. ${document.title}`}>
                <DocumentMetadata document={document} />
              </ListRow>
            ))}
          </Sheet>
        </>
      )}
    </Screen>
  );
}
