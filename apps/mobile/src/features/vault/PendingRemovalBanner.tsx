import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { getLinkLabelValues } from './link-labels';
import type { PendingRemoval } from './pending-removals';

export function PendingRemovalBanner({ removal }: { removal: PendingRemoval }) {
  const { t } = useTranslation();
  const values = getLinkLabelValues(removal.links, t);
  return (
    <Banner
      tone="danger"
      icon="eye"
      title={t('vault.stillShared', { title: removal.document.title })}
      message={
        removal.isDeleted ? t('vault.deletionQueued', values) : t('vault.privacyQueued', values)
      }
    />
  );
}
