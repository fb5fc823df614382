import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { useAppNavigation } from '../../navigation/routes';
import type { Offer } from '../../platform/purchases';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/controls/Button';
import type { PurchaseOutcome } from './purchase-processor';
import { usePurchaseProcessor } from './PurchaseProvider';

/** Offers no second purchase once the store has accepted one, so that nobody pays twice. */
export function PurchaseButton({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const processor = usePurchaseProcessor();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const resendAction = useAction(processor.resendUnfinishedTransactions);
  const purchaseAction = useAction(async () => {
    setOutcome(null);
    setOutcome(await processor.purchasePlan(offer.plan));
  });
  const price = t(`plans.prices.${offer.plan}`, { price: offer.displayPrice });

  function renderButton() {
    switch (outcome) {
      case 'unconfirmed':
        return <ActionButton label={t('common.retry')} action={resendAction} />;
      case 'pending':
      case 'scheduled':
        return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
      default:
        return <ActionButton label={t('plans.purchase', { price })} action={purchaseAction} />;
    }
  }

  return (
    <>
      {outcome && (
        <Banner
          tone={outcome === 'failed' ? 'danger' : 'info'}
          message={t(`plans.outcomes.${outcome}`)}
        />
      )}
      {renderButton()}
    </>
  );
}
