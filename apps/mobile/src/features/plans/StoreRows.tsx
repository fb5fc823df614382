import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../errors/ActionRow';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { throwStoreError, type RestoreOutcome } from './purchase-processor';
import { usePurchaseProcessor } from './PurchaseProvider';

export function RestorePurchasesRow() {
  const { t } = useTranslation();
  const processor = usePurchaseProcessor();
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const restoreAction = useAction(async () => {
    setOutcome(null);
    setOutcome(await processor.restorePurchases());
  });
  // The Profile tab stays mounted, and a purchase on another screen makes `outcome` stale.
  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  return (
    <ActionRow
      icon="refresh-cw"
      title={t('plans.restore')}
      action={restoreAction}
      resultMessage={outcome && t(`plans.outcomes.${outcome}`)}
    />
  );
}

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { device, purchases } = usePlatform();
  const openAction = useAction(async () => {
    const { managementUrl } = await purchases.getEntitlement().catch(throwStoreError);
    await device.openUrl(managementUrl);
  });

  return (
    <ActionRow
      icon="credit-card"
      title={t('plans.manage')}
      subtitle={t('plans.manageHint')}
      action={openAction}
    />
  );
}
