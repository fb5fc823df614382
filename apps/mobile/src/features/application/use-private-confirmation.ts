import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns a function that asks before a private document leaves the vault. */
export function usePrivateConfirmation(purpose: 'send' | 'include') {
  const { t } = useTranslation();
  const { dialogs } = usePlatform();
  return ({ title }: VaultDocument): Promise<boolean> =>
    dialogs.requestConfirmation({
      title: t(`application.private.${purpose}Title`),
      message: t('application.private.message', { title }),
      confirmLabel: t(`application.private.${purpose}`),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
