import type { VaultDocument } from '@vault/domain';
import { MissingRecordScreen } from '../../../navigation/MissingRecordScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { usePlatform } from '../../../platform/PlatformContext';
import { selectDocument } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/screen/Screen';
import { FileFailureBanner } from '../FileFailureBanner';
import { exportUntilAborted } from '../plaintext-files';
import { useDocumentFile } from '../use-document-file';

function PdfViewer({ path }: { path: string | null }) {
  const { PdfView } = usePlatform().views;
  return <Screen isScrollable={false}>{path ? <PdfView path={path} /> : <LoadingState />}</Screen>;
}

function StoredFileViewer({ document }: { document: VaultDocument }) {
  const { value: path, failure, retryLoad } = useDocumentFile(document, exportUntilAborted);

  if (failure) {
    return (
      <Screen>
        <FileFailureBanner failure={failure} onRetry={retryLoad} />
      </Screen>
    );
  }
  return <PdfViewer path={path} />;
}

export function DocumentViewerScreen({ route: { params } }: ScreenProps<'DocumentViewer'>) {
  const document = useAppSelector((state) =>
    'documentId' in params ? selectDocument(state, params.documentId) : undefined,
  );
  if ('path' in params) return <PdfViewer path={params.path} />;
  return document ? <StoredFileViewer document={document} /> : <MissingRecordScreen />;
}
