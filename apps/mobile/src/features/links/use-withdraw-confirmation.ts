import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../ui/use-confirmation';

export function useWithdrawConfirmation(): (link: Link) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return ({ label }) =>
    requestConfirmation({
      title: t('links.detail.withdrawTitle', { label }),
      message: t('links.detail.withdrawMessage'),
      confirmLabel: t('links.detail.withdraw'),
      isDestructive: true,
    });
}
