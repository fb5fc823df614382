import { TIER_LIMITS, type Plan } from '@vault/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoader } from '../../errors/use-loader';
import type { ScreenProps, UpgradeReason } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { BenefitSheet } from './BenefitSheet';
import { ExpiredLinkSheet } from './ExpiredLinkSheet';
import { OfferSheet } from './OfferSheet';
import { PlanStatusRow } from './PlanStatusRow';
import { PurchaseButton } from './PurchaseButton';
import { selectReplaceableLink } from './replaceable-link';
import { ManageSubscriptionRow, RestorePurchasesRow } from './StoreRows';
import { TermsSheet } from './TermsSheet';
import { TierNotice } from './TierNotice';
import { useCloseAfterPurchase } from './use-close-after-purchase';
import { useIsTierFallback } from './use-is-tier-fallback';

export function PlansScreen({ route }: ScreenProps<'Plans'>) {
  const { t } = useTranslation();
  const currentPlan = useAppSelector(selectProfile).tierSource;
  const hasPlan = currentPlan !== 'none';
  const isFallback = useIsTierFallback();
  const isForSale = currentPlan !== 'lifetime' && !isFallback;
  const { purchases } = usePlatform();
  const offerLoader = useLoader(useCallback(() => purchases.getOffers(), [purchases]));
  const [selectedPlan, setSelectedPlan] = useState<Plan | undefined>(
    hasPlan ? undefined : 'yearly',
  );
  const selectedOffer = offerLoader.value?.find(({ plan }) => plan === selectedPlan);
  useCloseAfterPurchase();

  return (
    <Screen footer={isForSale && selectedOffer && <PurchaseButton offer={selectedOffer} />}>
      {!hasPlan && <Introduction reason={route.params.reason} />}
      {isForSale && (
        <OfferSheet
          offerLoader={offerLoader}
          currentPlan={currentPlan}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPlan}
        />
      )}
      {hasPlan && isForSale && selectedPlan === 'lifetime' && (
        <Banner message={t('plans.cancelAfterLifetime')} />
      )}
      <TierNotice />
      <BenefitSheet />
      <Sheet title={t('plans.currentPlan')}>
        <PlanStatusRow />
        <RestorePurchasesRow />
        <ManageSubscriptionRow />
      </Sheet>
      <TermsSheet />
    </Screen>
  );
}

function Introduction({ reason }: { reason: UpgradeReason | undefined }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const expiredLink = useAppSelector((state) => selectReplaceableLink(state, clock.getNow()));
  const { maxDocumentCount, maxLinkCount } = TIER_LIMITS.free;

  return (
    <>
      <Text variant="heading">
        {t(`plans.reasons.${reason ?? 'none'}`, { maxDocumentCount, maxLinkCount })}
      </Text>
      {reason === 'linkLimit' && expiredLink && <ExpiredLinkSheet link={expiredLink} />}
    </>
  );
}
