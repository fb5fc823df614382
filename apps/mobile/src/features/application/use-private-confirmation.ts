import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../ui/use-confirmation';

/** Returns a function that asks before a private document leaves the vault. */
export function usePrivateConfirmation(purpose: 'send' | 'include') {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return ({ title }: VaultDocument): Promise<boolean> =>
    requestConfirmation({
      title: t(`application.private.${purpose}Title`),
      message: t('application.private.message', { title }),
      confirmLabel: t(`application.private.${purpose}`),
      isDestructive: true,
    });
}
