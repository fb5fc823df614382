import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { useTier } from '../../store/use-tier';

/** Whether a Pro account counts as free because the API has been unreachable for 72 hours. */
export function useIsTierFallback(): boolean {
  const lastKnownTier = useAppSelector((state) => selectProfile(state).tier);
  return useTier() !== lastKnownTier;
}
