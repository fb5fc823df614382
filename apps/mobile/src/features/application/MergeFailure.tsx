import { StackActions } from '@react-navigation/native';
import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/app-error';
import { FailureBanner } from '../../errors/FailureBanner';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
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

/** Names the documents that keep the PDF above its limit, and lets the user leave one out. */
function LargestDocuments({ failure, documents }: Omit<MergeFailureProps, 'onRetry'>) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const navigation = useAppNavigation();
  const { documentIds: largestIds = [], sizeBytes = 0 } = failure.details ?? {};
  const largestDocuments = largestIds.flatMap((largestId) =>
    documents.filter(({ id }) => id === largestId),
  );

  function removeDocument(removedId: string): void {
    const documentIds = documents.map(({ id }) => id).filter((id) => id !== removedId);
    navigation.dispatch(StackActions.popTo('ApplicationOrder', { documentIds }, { merge: true }));
  }

  return (
    <>
      <Text>{t('application.tooLarge', { size: formatFileSize(sizeBytes) })}</Text>
      <Sheet title={t('application.largestDocuments')}>
        {largestDocuments.map((document) => (
          <ListRow
            key={document.id}
            title={document.title}
            trailing={
              <IconButton
                icon="x"
                label={t('application.leaveOut', { title: document.title })}
                isDisabled={documents.length === 1}
                onPress={() => removeDocument(document.id)}
              />
            }
          >
            <DocumentMetadata document={document} />
          </ListRow>
        ))}
      </Sheet>
    </>
  );
}

export function MergeFailure({ failure, documents, onRetry }: MergeFailureProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = isRetryable(failure) ? (
    <Button label={t('common.retry')} onPress={onRetry} />
  ) : (
    <Button label={t('application.change')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      <FailureBanner failure={failure} title={t('application.failed')} />
      {failure.code === 'merge_too_large' && (
        <LargestDocuments failure={failure} documents={documents} />
      )}
    </Screen>
  );
}
