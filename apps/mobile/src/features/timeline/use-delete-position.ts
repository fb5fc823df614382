import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useAction, type Action } from '../../errors/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { saveMutation } from '../../store/record-edits';

export function useDeletePosition(positionId: string): Action {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();

  return useAction(async () => {
    const isConfirmed = await account.platform.dialogs.requestConfirmation({
      title: t('timeline.deleteTitle'),
      message: t('timeline.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutation(account, { type: 'deletePosition', recordId: positionId });
    navigation.goBack();
  });
}
