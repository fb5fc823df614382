import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import type { Failure } from '../../errors/app-error';
import { useAction } from '../../errors/use-action';
import { useConfirmation } from '../../ui/use-confirmation';
import { updateDraftPages } from './scan-draft';
import type { PageCapture } from './use-page-capture';

/**
 * Asks whether to keep or discard unsaved pages before the Scanner closes, and keeps it open while
 * pages are being stored. Returns the failure of discarding.
 */
export function useLeaveScannerConfirmation(
  pageCount: number,
  { progress, failedPages, discardFailedPages }: PageCapture,
): Failure | null {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { connection } = useAccount();
  const navigation = useNavigation();

  const leaveAction = useAction(async (navigationAction: NavigationAction) => {
    if (failedPages) {
      const isConfirmed = await requestConfirmation({
        title: t('scanner.failedPages', { count: failedPages.imagePaths.length }),
        message: t('scanner.failedPagesLost', { count: failedPages.imagePaths.length }),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await discardFailedPages();
    }

    // Document Review closes the Scanner with RESET after saving. Remaining pages are then kept.
    const isDiscarded =
      pageCount > 0 &&
      navigationAction.type !== 'RESET' &&
      (await requestConfirmation({
        title: t('scanner.discardTitle'),
        message: t('scanner.unsavedPages', { count: pageCount }),
        confirmLabel: t('common.discard'),
        cancelLabel: t('scanner.keepForLater'),
        isDestructive: true,
      }));
    if (isDiscarded) await updateDraftPages(connection, () => []);
    navigation.dispatch(navigationAction);
  });

  const isStoringPages = progress !== null;
  usePreventRemove(pageCount > 0 || failedPages !== null || isStoringPages, ({ data }) => {
    if (!isStoringPages) leaveAction.start(data.action);
  });

  return leaveAction.failure;
}
