import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { useTier } from '../../store/use-tier';

/** Goes back once a new plan is in effect, whether by a purchase, a restore or a late approval. */
export function useCloseAfterPurchase(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { tierSource } = useAppSelector(selectProfile);
  const activePlan = useTier() === 'pro' ? tierSource : 'none';
  const [initialPlan] = useState(activePlan);
  const hasNewPlan = activePlan !== 'none' && activePlan !== initialPlan;

  useEffect(() => {
    if (hasNewPlan && isFocused) navigation.goBack();
  }, [hasNewPlan, isFocused, navigation]);
}
