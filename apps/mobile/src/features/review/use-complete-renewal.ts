import type { Link, VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { runEach } from '../../async/run-each';
import { toFailure } from '../../errors/app-error';
import { useFailureMessage } from '../../errors/use-failure-message';
import { saveMutation } from '../../store/record-edits';
import { selectLinks } from '../../store/selectors';
import { updateLink } from '../links/links-api';

/**
 * Returns a function that ends the old certificate's reminder and offers to swap it in its links.
 * It never rejects, because the new certificate is saved by then.
 */
export function useCompleteRenewal() {
  const { t } = useTranslation();
  const account = useAccount();
  const getFailureMessage = useFailureMessage();

  function requestConfirmation(title: string, message: string, confirmLabel: string) {
    const cancelLabel = t('common.notNow');
    const confirmation = { title, message, confirmLabel, cancelLabel, isDestructive: false };
    return account.platform.dialogs.requestConfirmation(confirmation);
  }

  async function runWithRetryDialog(
    failureTitle: string,
    task: () => Promise<void>,
  ): Promise<void> {
    try {
      await task();
    } catch (error) {
      const message = getFailureMessage(toFailure(error));
      const isRetried = await requestConfirmation(failureTitle, message, t('common.retry'));
      if (isRetried) await runWithRetryDialog(failureTitle, task);
    }
  }

  function getLinksShowing(documentId: string): Link[] {
    return selectLinks(account.store.getState()).filter(
      ({ state, documentIds }) => state !== 'withdrawn' && documentIds.includes(documentId),
    );
  }

  function swapInLinks(oldDocumentId: string, newDocumentId: string): Promise<void> {
    return runEach(getLinksShowing(oldDocumentId), async (link) => {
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

    const labels = getLinksShowing(oldDocument.id).map(({ label }) => label);
    if (newDocument.isPrivate || labels.length === 0) return;
    const message = t('review.swapMessage', { labels: labels.join(', ') });
    if (!(await requestConfirmation(t('review.swapTitle'), message, t('review.swap')))) return;
    await runWithRetryDialog(t('review.swapFailed'), () =>
      swapInLinks(oldDocument.id, newDocument.id),
    );
  };
}
