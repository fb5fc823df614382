import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import type { Failure } from '../../errors/app-error';
import { useAction } from '../../errors/use-action';
import { readScanDraft, updateDraftPages } from './scan-draft';

/**
 * Asks whether to keep or discard unsaved pages before the Scanner closes, and keeps it open while
 * pages are being stored. Returns the failure of discarding.
 */
export function useLeaveScannerConfirmation(state: {
  hasPages: boolean;
  isStoringPages: boolean;
}): Failure | null {
  const { t } = useTranslation();
  const { connection, platform } = useAccount();
  const navigation = useNavigation();

  const leaveAction = useAction(async (navigationAction: NavigationAction) => {
    // `hasPages` is stale when Document Review has saved the pages and closes both screens.
    const { pages } = await readScanDraft(connection);
    const isDiscarded =
      pages.length > 0 &&
      (await platform.dialogs.requestConfirmation({
        title: t('scanner.discardTitle'),
        message: t('scanner.unsavedPages', { count: pages.length }),
        confirmLabel: t('common.discard'),
        cancelLabel: t('scanner.keepForLater'),
        isDestructive: true,
      }));
    if (isDiscarded) await updateDraftPages(connection, () => []);
    navigation.dispatch(navigationAction);
  });

  usePreventRemove(state.hasPages || state.isStoringPages, ({ data }) => {
    if (!state.isStoringPages) leaveAction.start(data.action);
  });

  return leaveAction.failure;
}
