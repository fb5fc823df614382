import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';

export function useWithdrawConfirmation(): (link: Link) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = usePlatform();
  return ({ label }) =>
    dialogs.requestConfirmation({
      title: t('links.detail.withdrawTitle', { label }),
      message: t('links.detail.withdrawMessage'),
      confirmLabel: t('links.detail.withdraw'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
