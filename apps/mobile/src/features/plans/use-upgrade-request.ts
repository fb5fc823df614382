import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation, type UpgradeReason } from '../../navigation/routes';
import { useTier } from '../../store/use-tier';

/**
 * Returns a function that opens Plans above this screen. It resolves when the user is back, to
 * whether Pro is then in effect.
 */
export function useUpgradeRequest(): (reason: UpgradeReason) => Promise<boolean> {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const tier = useTier();
  const resolveRef = useRef<(isUpgraded: boolean) => void>(null);

  const resolveRequest = useEffectEvent(() => resolveRef.current?.(tier === 'pro'));
  useEffect(() => {
    if (isFocused) resolveRequest();
  }, [isFocused]);

  return (reason) =>
    new Promise((resolve) => {
      resolveRef.current = resolve;
      navigation.navigate('Plans', { reason });
    });
}
