import { hasFeature, type PaidFeature } from '@vault/domain';
import { useAppNavigation } from '../../navigation/routes';
import { useTier } from '../../store/use-tier';

export function usePaidFeature(feature: PaidFeature) {
  const navigation = useAppNavigation();
  const isAvailable = hasFeature(useTier(), feature);
  return { isAvailable, openPlans: () => navigation.navigate('Plans', { reason: feature }) };
}
