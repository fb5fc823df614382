import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../ui/use-confirmation';

/**
 * Asks before the screen closes with unsaved input, by button, gesture or Android's back key. Call
 * the returned function after saving, to close it without the question.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const isConfirmed =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('navigation.discardTitle'),
        message: t('navigation.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('navigation.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => void confirmRemoval(data.action));

  return () => {
    isSavedRef.current = true;
  };
}
