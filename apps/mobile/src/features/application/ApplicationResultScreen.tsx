import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { TemporaryPdf } from '../redaction/server-copy/use-temporary-pdf';
import { ContentSummary } from './ContentSummary';
import { MergeFailure } from './MergeFailure';
import { MergeStatus } from './MergeStatus';
import { useMergedPdf } from './use-merged-pdf';
import { useShareFile } from './use-share-file';

function MergeResult({ pdf, documents }: { pdf: TemporaryPdf; documents: VaultDocument[] }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { fileSystem, views } = usePlatform();
  const name = useAppSelector((state) => selectProfile(state).displayName ?? '');
  const readyText = t('application.ready', { size: formatFileSize(pdf.sizeBytes) });
  useAnnouncement(readyText);

  const sharePdf = useShareFile(t('application.fileName', { name }), 'pdf');
  const shareAction = useAction(() => sharePdf((path) => fileSystem.appendFile(path, pdf.path)));

  const footer = (
    <>
      <Text variant="rowTitle" isCentered isTabular>
        {readyText}
      </Text>
      <ContentSummary documents={documents} />
      <ActionButton icon="share" label={t('application.share')} action={shareAction} />
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <views.PdfView path={pdf.path} />
    </Screen>
  );
}

export function ApplicationResultScreen({ route }: ScreenProps<'ApplicationResult'>) {
  const { documents, maxSizeBytes } = route.params;
  const { value: pdf, failure, progress, retryLoad } = useMergedPdf(documents, maxSizeBytes);

  if (failure) return <MergeFailure failure={failure} documents={documents} onRetry={retryLoad} />;
  if (pdf) return <MergeResult pdf={pdf} documents={documents} />;
  return <MergeStatus progress={progress} documents={documents} />;
}
