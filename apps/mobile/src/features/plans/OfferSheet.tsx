import type { Entitlement, Plan } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import type { Offer } from '../../platform/purchases';
import { Badge } from '../../ui/Badge';
import { LoadingState } from '../../ui/LoadingState';
import { RadioRow } from '../../ui/rows/RadioRow';
import { Sheet } from '../../ui/sheet/Sheet';

interface OfferSheetProps {
  offers: Offer[] | null;
  currentPlan: Entitlement['tierSource'];
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
  onRetry: () => void;
}

export function OfferSheet({
  offers,
  currentPlan,
  selectedPlan,
  onSelect,
  onRetry,
}: OfferSheetProps) {
  const { t } = useTranslation();
  if (offers === null) return <LoadingState message={t('plans.loadingPrices')} />;
  if (offers.length === 0) {
    return <FailureBanner failure={{ code: 'store_unavailable' }} onRetry={onRetry} />;
  }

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
