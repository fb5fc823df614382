import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../errors/ActionRow';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';

export function LegalPageRow({ page }: { page: 'terms' | 'privacy' | 'imprint' }) {
  const { t } = useTranslation();
  const { apiUrl, device } = usePlatform();
  const openAction = useAction(() => device.openUrl(`${apiUrl}/${page}`));
  return (
    <ActionRow icon="external-link" title={t(`plans.legalPages.${page}`)} action={openAction} />
  );
}
