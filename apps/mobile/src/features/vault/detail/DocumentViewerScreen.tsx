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

function DocumentViewer({ document }: { document: VaultDocument }) {
  const { PdfView } = usePlatform().views;
  const { value: path, failure, retryLoad } = useDocumentFile(document, exportUntilAborted);

  if (failure) {
    return (
      <Screen>
        <FileFailureBanner failure={failure} onRetry={retryLoad} />
      </Screen>
    );
  }
  return <Screen isScrollable={false}>{path ? <PdfView path={path} /> : <LoadingState />}</Screen>;
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const document = useAppSelector((state) => selectDocument(state, route.params.documentId));
  return document ? <DocumentViewer document={document} /> : <MissingRecordScreen />;
}
