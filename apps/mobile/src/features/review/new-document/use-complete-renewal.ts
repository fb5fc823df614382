import type { Link, VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { runEach } from '../../../async/run-each';
import { toFailure } from '../../../errors/app-error';
import { useFailureMessage } from '../../../errors/use-failure-message';
import { saveMutation } from '../../../store/record-edits';
import { selectLinks } from '../../../store/selectors';
import { useConfirmation } from '../../../ui/use-confirmation';
import { updateLink } from '../../links/links-api';
import { findSharedLinks } from '../../vault/use-shared-links';

/**
 * Returns a function that ends the old certificate's reminder and offers to swap it in its links.
 * It never rejects, because the new certificate is saved by then.
 */
export function useCompleteRenewal() {
  const { t } = useTranslation();
  const account = useAccount();
  const getFailureMessage = useFailureMessage();
  const requestConfirmation = useConfirmation();

  async function runWithRetryDialog(
    failureTitle: string,
    task: () => Promise<void>,
  ): Promise<void> {
    try {
      await task();
    } catch (error) {
      const isRetried = await requestConfirmation({
        title: failureTitle,
        message: getFailureMessage(toFailure(error)),
        confirmLabel: t('common.retry'),
        cancelLabel: t('common.notNow'),
      });
      if (isRetried) await runWithRetryDialog(failureTitle, task);
    }
  }

  function getSharedLinks(documentId: string): Link[] {
    return findSharedLinks(selectLinks(account.store.getState()), documentId);
  }

  function swapInLinks(oldDocumentId: string, newDocumentId: string): Promise<void> {
    return runEach(getSharedLinks(oldDocumentId), async (link) => {
      const otherIds = link.documentIds.filter(
        (id) => id !== oldDocumentId && id !== newDocumentId,
      );
      await updateLink(account, link.id, { documentIds: [...otherIds, newDocumentId] });
    });
  }

  return async (oldDocument: VaultDocument, newDocument: { id: string; isPrivate: boolean }) => {
    await runWithRetryDialog(t('review.dismissalFailed'), () =>
      saveMutation(account, {
        type: 'updateDocument',
        recordId: oldDocument.id,
        body: { reminderDismissedFor: oldDocument.validUntil },
      }),
    );

    const labels = getSharedLinks(oldDocument.id).map(({ label }) => label);
    if (newDocument.isPrivate || labels.length === 0) return;
    const isSwapConfirmed = await requestConfirmation({
      title: t('review.swapTitle'),
      message: t('review.swapMessage', { labels: labels.join(', ') }),
      confirmLabel: t('review.swap'),
      cancelLabel: t('common.notNow'),
    });
    if (!isSwapConfirmed) return;
    await runWithRetryDialog(t('review.swapFailed'), () =>
      swapInLinks(oldDocument.id, newDocument.id),
    );
  };
}
