import { TIER_LIMITS } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { selectDocuments } from '../../store/selectors';
import { useAppSelector, type RootState } from '../../store/store';
import { useTier } from '../../store/use-tier';
import { Banner } from '../../ui/Banner';
import { listSuspendedOptions } from '../links/suspended-options';
import { selectUnwithdrawnLinks } from '../links/link-selectors';
import { useIsTierFallback } from './use-is-tier-fallback';

/** Whether the account has records that only Pro can create. */
export function selectHasProRecords(state: RootState): boolean {
  const { maxDocumentCount, maxLinkCount } = TIER_LIMITS.free;
  const links = selectUnwithdrawnLinks(state);
  return (
    selectDocuments(state).length > maxDocumentCount ||
    links.length > maxLinkCount ||
    links.some((link) => link.hasPin || listSuspendedOptions(link, 'free').length > 0)
  );
}

/** Explains why an account that had Pro is on the free tier. */
export function TierNotice() {
  const { t } = useTranslation();
  const tier = useTier();
  const isFallback = useIsTierFallback();
  const hasProRecords = useAppSelector(selectHasProRecords);

  if (isFallback) {
    return (
      <Banner icon="cloud-off" title={t('plans.fallbackTitle')} message={t('plans.fallback')} />
    );
  }
  if (tier === 'pro' || !hasProRecords) return null;
  return <Banner title={t('plans.downgradedTitle')} message={t('plans.downgrade')} />;
}
