import { hasOutdatedRedactions, type Redaction, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { useConfirmation } from '../../../ui/use-confirmation';
import { addCheckedPages } from '../detection/checked-pages';
import { quoteRegions } from '../detection/quote-regions';
import type { Editor } from './use-editor';

/** Returns a function that resolves to the saved boxes, or to `null` if the user keeps editing. */
export function useSaveBoxes(document: VaultDocument, editor: Editor) {
  const { t } = useTranslation();
  const { connection } = useAccount();
  const requestConfirmation = useConfirmation();

  /** The previous file's boxes rarely align with the same text in a new scan. */
  async function confirmUncoveredText(): Promise<boolean> {
    const [suggestion] = editor.suggestions;
    const hasInheritedBoxes = hasOutdatedRedactions(document) && document.redactions.length > 0;
    if (!suggestion || !hasInheritedBoxes) return true;

    editor.setPageIndex(suggestion.redaction.pageIndex);
    const quotes = quoteRegions(editor.suggestions, t);
    return requestConfirmation({
      title: t('redaction.editor.uncoveredTitle'),
      message: t('redaction.editor.uncoveredMessage', { quotes }),
      confirmLabel: t('redaction.editor.confirmAnyway'),
      cancelLabel: t('navigation.keepEditing'),
      isDestructive: true,
    });
  }

  return async (): Promise<Redaction[] | null> => {
    if (!(await confirmUncoveredText())) return null;
    const redactions = await editor.draft.saveDraft();
    if (document.fileSha256 !== null) {
      await addCheckedPages(connection, document.fileSha256, editor.viewedPageIndexes);
    }
    return redactions;
  };
}
