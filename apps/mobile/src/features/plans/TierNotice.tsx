import { TIER_LIMITS } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { selectDocuments } from '../../store/selectors';
import { useAppSelector, type RootState } from '../../store/store';
import { useTier } from '../../store/use-tier';
import { Banner } from '../../ui/Banner';
import { selectUnwithdrawnLinks } from '../links/link-selectors';
import { useIsTierFallback } from './use-is-tier-fallback';

function selectExceedsFreeLimits(state: RootState): boolean {
  const { maxDocumentCount, maxLinkCount } = TIER_LIMITS.free;
  return (
    selectDocuments(state).length > maxDocumentCount ||
    selectUnwithdrawnLinks(state).length > maxLinkCount
  );
}

/** Explains why an account that had Pro is on the free tier. */
export function TierNotice() {
  const { t } = useTranslation();
  const tier = useTier();
  const isFallback = useIsTierFallback();
  const exceedsFreeLimits = useAppSelector(selectExceedsFreeLimits);

  if (isFallback) {
    return (
      <Banner icon="cloud-off" title={t('plans.fallbackTitle')} message={t('plans.fallback')} />
    );
  }
  if (tier === 'pro' || !exceedsFreeLimits) return null;
  return <Banner title={t('plans.downgradedTitle')} message={t('plans.downgrade')} />;
}
