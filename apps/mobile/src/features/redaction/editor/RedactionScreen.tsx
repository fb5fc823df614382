import type { VaultDocument } from '@vault/domain';
import { MissingRecordScreen } from '../../../navigation/MissingRecordScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { selectDocument } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/screen/Screen';
import { FileFailureBanner } from '../../vault/FileFailureBanner';
import { exportUntilAborted } from '../../vault/plaintext-files';
import { useDocumentFile } from '../../vault/use-document-file';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { LineEditor } from './LineEditor';
import { PageEditor } from './PageEditor';
import { useEditor } from './use-editor';

function RedactionEditor({ document, pageIndex }: { document: VaultDocument; pageIndex: number }) {
  const editor = useEditor(document, pageIndex);
  const { value: pdfPath, failure, retryLoad } = useDocumentFile(document, exportUntilAborted);

  if (!pdfPath) {
    return (
      <Screen>
        {failure ? <FileFailureBanner failure={failure} onRetry={retryLoad} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader document={document} editor={editor} />}
      footer={<EditorFooter document={document} editor={editor} />}
    >
      {editor.mode === 'lines' ? (
        <LineEditor editor={editor} />
      ) : (
        <PageEditor key={editor.pageIndex} pdfPath={pdfPath} editor={editor} />
      )}
    </Screen>
  );
}

export function RedactionScreen({ route }: ScreenProps<'Redaction'>) {
  const { documentId, pageIndex = 0 } = route.params;
  const document = useAppSelector((state) => selectDocument(state, documentId));
  if (!document) return <MissingRecordScreen />;
  // When another phone replaces the file, the key discards the draft, and the page can be gone.
  return (
    <RedactionEditor
      key={document.fileSha256}
      document={document}
      pageIndex={pageIndex < (document.pageCount ?? 0) ? pageIndex : 0}
    />
  );
}
