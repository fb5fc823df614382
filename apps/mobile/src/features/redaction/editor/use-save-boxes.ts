import { hasOutdatedRedactions, type Redaction, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../ui/use-confirmation';
import { listKinds } from '../detection/sensitive-data';
import type { Editor } from './use-editor';

/** Returns a function that resolves to the saved boxes, or to `null` if the user keeps editing. */
export function useSaveBoxes(document: VaultDocument, editor: Editor) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  /** The previous file's boxes rarely align with the same text in a new scan. */
  async function confirmUncoveredText(): Promise<boolean> {
    const [suggestion] = editor.suggestions;
    const hasInheritedBoxes = hasOutdatedRedactions(document) && document.redactions.length > 0;
    if (!suggestion || !hasInheritedBoxes) return true;

    editor.setPageIndex(suggestion.redaction.pageIndex);
    const kindNames = listKinds(editor.suggestions).map((kind) =>
      t(`redaction.review.kinds.${kind}`),
    );
    return requestConfirmation({
      title: t('redaction.editor.uncoveredTitle'),
      message: t('redaction.editor.uncoveredMessage', { kinds: kindNames.join(', ') }),
      confirmLabel: t('redaction.editor.confirmAnyway'),
      cancelLabel: t('navigation.keepEditing'),
      isDestructive: true,
    });
  }

  return async (): Promise<Redaction[] | null> =>
    (await confirmUncoveredText()) ? editor.draft.saveDraft() : null;
}
