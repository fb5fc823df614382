import type { Entitlement, Plan } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import type { Loader } from '../../errors/use-loader';
import type { Offer } from '../../platform/purchases';
import { LoadingState } from '../../ui/LoadingState';
import { ListRow } from '../../ui/rows/ListRow';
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
      {offers.map(({ plan, displayPrice }) => {
        const title = t(`plans.names.${plan}`);
        const price = t(`plans.prices.${plan}`, { price: displayPrice });
        return plan === currentPlan ? (
          <ListRow
            key={plan}
            icon="badge-check"
            title={title}
            value={price}
            subtitle={t('plans.currentPlan')}
          />
        ) : (
          <RadioRow
            key={plan}
            title={title}
            value={price}
            subtitle={t(`plans.renewals.${plan}`)}
            isSelected={plan === selectedPlan}
            onSelect={() => onSelect(plan)}
          />
        );
      })}
    </Sheet>
  );
}
