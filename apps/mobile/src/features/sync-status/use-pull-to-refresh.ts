import { useAccount } from '../../account/AccountContext';
import { useAction } from '../../errors/use-action';

/** Returns the props of a list that syncs when pulled. `SyncBanner` reports a failure. */
export function usePullToRefresh() {
  const { isRunning, start } = useAction(useAccount().sync.syncRecords);
  return { refreshing: isRunning, onRefresh: start };
}
