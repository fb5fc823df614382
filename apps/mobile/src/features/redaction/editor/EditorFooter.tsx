import { hasOutdatedRedactions, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FailureBanner } from '../../../errors/FailureBanner';
import { useAction } from '../../../errors/use-action';
import { useAppNavigation } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { Text } from '../../../ui/Text';
import { typography } from '../../../ui/theme/tokens';
import type { Editor } from './use-editor';
import { useSaveBoxes } from './use-save-boxes';

/** Below this window height at font scale 1, the hint would leave no room for the page. */
const MIN_HINT_WINDOW_HEIGHT = 400;

function getHintName({ selectedBox, isPageUnchecked, mode }: Editor) {
  if (selectedBox) return 'selected';
  return isPageUnchecked && mode === 'draw' ? 'unchecked' : mode;
}

function EditorHint({ editor, needsConfirmation }: { editor: Editor; needsConfirmation: boolean }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  if (!needsConfirmation && height / fontScale < MIN_HINT_WINDOW_HEIGHT) return null;

  return (
    <Text
      variant={needsConfirmation ? 'label' : 'secondary'}
      color={needsConfirmation ? 'danger' : 'textMuted'}
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.hint}
    >
      {t(`redaction.editor.hints.${needsConfirmation ? 'review' : getHintName(editor)}`)}
    </Text>
  );
}

export function EditorFooter({ document, editor }: { document: VaultDocument; editor: Editor }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const markSaved = useDiscardConfirmation(editor.draft.hasEdits);
  const saveBoxes = useSaveBoxes(document, editor);
  const needsConfirmation = hasOutdatedRedactions(document);
  const { nextUncheckedPageIndex } = editor;

  const saveAction = useAction(async () => {
    if (!(await saveBoxes())) return;
    markSaved();
    navigation.goBack();
  });

  function showPageImage(pageIndex: number): void {
    editor.setMode('draw');
    editor.setPageIndex(pageIndex);
  }

  return (
    <>
      <EditorHint editor={editor} needsConfirmation={needsConfirmation} />
      <FailureBanner failure={saveAction.failure} />
      <ButtonRow>
        <Button
          variant={nextUncheckedPageIndex === undefined ? 'primary' : 'secondary'}
          label={t(needsConfirmation ? 'redaction.editor.confirm' : 'common.save')}
          isLoading={saveAction.isRunning}
          onPress={saveAction.start}
        />
        {nextUncheckedPageIndex !== undefined && (
          <Button
            label={t('redaction.editor.checkPage', { pageNumber: nextUncheckedPageIndex + 1 })}
            onPress={() => showPageImage(nextUncheckedPageIndex)}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines for every hint, so that selecting a box does not resize the page.
  hint: { minHeight: 2 * typography.secondary.lineHeight },
});
