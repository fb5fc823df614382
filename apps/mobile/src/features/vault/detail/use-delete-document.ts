import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { useAction, type Action } from '../../../errors/use-action';
import { useAppNavigation } from '../../../navigation/routes';
import { saveMutation } from '../../../store/record-edits';
import { useAppSelector } from '../../../store/store';
import { selectSyncFailure } from '../../../store/sync-selectors';
import { useConfirmation } from '../../../ui/use-confirmation';
import { getLinkLabelValues } from '../link-labels';
import { useSharedLinks } from '../use-shared-links';

export function useDeleteDocument({ id, title }: VaultDocument): Action {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const links = useSharedLinks(id);
  const isSyncInterrupted = useAppSelector((state) => selectSyncFailure(state) !== null);

  function buildMessage(): string {
    if (links.length === 0) return t('vault.deleteMessage');
    const key = isSyncInterrupted ? 'vault.deletionQueued' : 'vault.deleteShared';
    return `${t('vault.deleteMessage')} ${t(key, getLinkLabelValues(links, t))}`;
  }

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('vault.deleteTitle', { title }),
      message: buildMessage(),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutation(account, { type: 'deleteDocument', recordId: id });
    navigation.goBack();
  });
}
