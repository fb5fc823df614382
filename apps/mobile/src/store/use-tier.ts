import type { Tier } from '@vault/domain';
import { usePlatform } from '../platform/PlatformContext';
import { selectTier } from './selectors';
import { useAppSelector } from './store';

export function useTier(): Tier {
  const { clock } = usePlatform();
  return useAppSelector((state) => selectTier(state, clock.getNow()));
}
