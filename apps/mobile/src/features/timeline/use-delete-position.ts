import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useAction, type Action } from '../../errors/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { saveMutation } from '../../store/record-edits';
import { useConfirmation } from '../../ui/use-confirmation';

export function useDeletePosition(positionId: string): Action {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const navigation = useAppNavigation();

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('timeline.deleteTitle'),
      message: t('timeline.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutation(account, { type: 'deletePosition', recordId: positionId });
    navigation.goBack();
  });
}
