import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { ListRow } from '../../ui/rows/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { PlanStatusRow } from '../plans/PlanStatusRow';
import { ManageSubscriptionRow, RestorePurchasesRow } from '../plans/StoreRows';
import { selectHasProRecords } from '../plans/TierNotice';

export function PlanSheet() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tier, tierSource } = useAppSelector(selectProfile);
  // With such records, `TierNotice` already names the features that are switched off.
  const hasProRecords = useAppSelector(selectHasProRecords);

  return (
    <Sheet title={t('plans.currentPlan')}>
      <PlanStatusRow />
      {tierSource !== 'lifetime' && (
        <ListRow
          icon="arrow-up"
          title={t(tier === 'free' ? 'settings.upgrade' : 'settings.changePlan')}
          subtitle={tier === 'free' && !hasProRecords ? t('settings.upgradeHint') : null}
          hasChevron
          onPress={() => navigation.navigate('Plans', {})}
        />
      )}
      {/* Also with Lifetime, which does not end an earlier subscription. */}
      {tier === 'pro' && <ManageSubscriptionRow />}
      <RestorePurchasesRow />
    </Sheet>
  );
}
