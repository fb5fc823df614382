import { hasOutdatedRedactions, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../errors/ActionButton';
import { useAction } from '../../../errors/use-action';
import { MissingRecordScreen } from '../../../navigation/MissingRecordScreen';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { selectDocument } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { typography } from '../../../ui/theme/tokens';
import { FileFailureBanner } from '../../vault/FileFailureBanner';
import { exportUntilAborted } from '../../vault/plaintext-files';
import { useDocumentFile } from '../../vault/use-document-file';
import { EditorHeader } from './EditorHeader';
import { LineEditor } from './LineEditor';
import { PageEditor } from './PageEditor';
import { useEditor, type Editor } from './use-editor';
import { useSaveBoxes } from './use-save-boxes';

function EditorHint({ editor, needsConfirmation }: { editor: Editor; needsConfirmation: boolean }) {
  const { t } = useTranslation();
  const modeHint = editor.selectedBox ? 'selected' : editor.mode;
  return (
    <Text
      variant={needsConfirmation ? 'label' : 'secondary'}
      color={needsConfirmation ? 'danger' : 'textMuted'}
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.hint}
    >
      {t(`redaction.editor.hints.${needsConfirmation ? 'review' : modeHint}`)}
    </Text>
  );
}

function RedactionEditor({ document, pdfPath }: { document: VaultDocument; pdfPath: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editor = useEditor(document);
  const markSaved = useDiscardConfirmation(editor.draft.hasEdits);
  const saveBoxes = useSaveBoxes(document, editor);
  const needsConfirmation = hasOutdatedRedactions(document);

  const saveAction = useAction(async () => {
    if (!(await saveBoxes())) return;
    markSaved();
    navigation.goBack();
  });

  const header = <EditorHeader document={document} editor={editor} />;
  const footer = (
    <>
      <EditorHint editor={editor} needsConfirmation={needsConfirmation} />
      <ActionButton
        label={t(needsConfirmation ? 'redaction.editor.confirm' : 'common.save')}
        action={saveAction}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {editor.mode === 'lines' ? (
        <LineEditor editor={editor} />
      ) : (
        <PageEditor key={editor.pageIndex} pdfPath={pdfPath} editor={editor} />
      )}
    </Screen>
  );
}

function FileLoader({ document }: { document: VaultDocument }) {
  const { value: pdfPath, failure, retryLoad } = useDocumentFile(document, exportUntilAborted);
  if (pdfPath) return <RedactionEditor document={document} pdfPath={pdfPath} />;
  return (
    <Screen>
      {failure ? <FileFailureBanner failure={failure} onRetry={retryLoad} /> : <LoadingState />}
    </Screen>
  );
}

export function RedactionScreen({ route }: ScreenProps<'Redaction'>) {
  const document = useAppSelector((state) => selectDocument(state, route.params.documentId));
  if (!document) return <MissingRecordScreen />;
  // The key discards a draft when another phone replaces the file on which it was drawn.
  return <FileLoader key={document.fileSha256} document={document} />;
}

const styles = StyleSheet.create({
  // Two lines for every hint, so that selecting a box does not resize the page.
  hint: { minHeight: 2 * typography.secondary.lineHeight },
});
