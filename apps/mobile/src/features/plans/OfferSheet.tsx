import type { Entitlement, Plan } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import type { Loader } from '../../errors/use-loader';
import type { Offer } from '../../platform/purchases';
import { Badge } from '../../ui/Badge';
import { LoadingState } from '../../ui/LoadingState';
import { RadioRow } from '../../ui/rows/RadioRow';
import { Sheet } from '../../ui/sheet/Sheet';

interface OfferSheetProps {
  offerLoader: Loader<Offer[]>;
  currentPlan: Entitlement['tierSource'];
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function OfferSheet({ offerLoader, currentPlan, selectedPlan, onSelect }: OfferSheetProps) {
  const { t } = useTranslation();
  const { value: offers, failure, retryLoad } = offerLoader;
  if (failure || offers?.length === 0) {
    return <FailureBanner failure={{ code: 'store_unavailable' }} onRetry={retryLoad} />;
  }
  if (offers === null) return <LoadingState message={t('plans.loadingPrices')} />;

  return (
    <Sheet title={t('plans.choosePlan')}>
      {offers.map(({ plan, displayPrice }) => (
        <RadioRow
          key={plan}
          title={t(`plans.names.${plan}`)}
          value={t(`plans.prices.${plan}`, { price: displayPrice })}
          subtitle={t(`plans.renewals.${plan}`)}
          isSelected={plan === selectedPlan}
          isDisabled={plan === currentPlan}
          onSelect={() => onSelect(plan)}
        >
          {plan === currentPlan && <Badge tone="accent" label={t('plans.currentPlan')} />}
        </RadioRow>
      ))}
    </Sheet>
  );
}
