import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import type { Offer } from '../../platform/purchases';
import { Banner } from '../../ui/Banner';
import type { PurchaseOutcome } from './purchase-processor';
import { usePurchaseProcessor } from './PurchaseProvider';

/** Offers only a retry after an unconfirmed purchase, so that nobody pays twice. */
export function PurchaseButton({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const processor = usePurchaseProcessor();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const resendAction = useAction(processor.resendUnfinishedTransactions);
  const purchaseAction = useAction(async () => {
    setOutcome(null);
    setOutcome(await processor.purchasePlan(offer.plan));
  });
  const price = t(`plans.prices.${offer.plan}`, { price: offer.displayPrice });

  return (
    <>
      {outcome && (
        <Banner
          tone={outcome === 'failed' ? 'danger' : 'info'}
          message={t(`plans.outcomes.${outcome}`)}
        />
      )}
      {outcome === 'unconfirmed' ? (
        <ActionButton label={t('common.retry')} action={resendAction} />
      ) : (
        <ActionButton label={t('plans.purchase', { price })} action={purchaseAction} />
      )}
    </>
  );
}
