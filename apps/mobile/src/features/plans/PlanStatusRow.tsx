import { TIER_LIMITS } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { ListRow } from '../../ui/rows/ListRow';

/** The last known plan. `TierNotice` says when it is not in effect. */
export function PlanStatusRow() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { tierSource, tierExpiresAt } = useAppSelector(selectProfile);

  if (tierSource === 'none') {
    const { maxDocumentCount, maxLinkCount } = TIER_LIMITS.free;
    const limits = t('plans.freeLimits', { maxDocumentCount, maxLinkCount });
    return <ListRow icon="folder-lock" title={t('plans.free')} subtitle={limits} />;
  }
  return (
    <ListRow
      icon="badge-check"
      title={t('plans.pro', { plan: t(`plans.names.${tierSource}`) })}
      subtitle={
        tierExpiresAt === null
          ? t('plans.renewals.lifetime')
          : t('plans.periodEnd', { date: formatDate(tierExpiresAt) })
      }
    />
  );
}
