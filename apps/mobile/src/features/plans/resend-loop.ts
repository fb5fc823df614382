import type { Account } from '../../account/account';
import { createRetryLoop } from '../../async/retry-loop';
import { isRefusal, toFailure } from '../../errors/app-error';
import type { Unsubscribe } from '../../platform/subscription';
import { watchState } from '../../store/watch-state';
import type { PurchaseProcessor } from './purchase-processor';

/** Sends unfinished transactions now, on foreground, and when the API becomes reachable again. */
export function startResendLoop(
  { platform, store }: Account,
  processor: PurchaseProcessor,
): Unsubscribe {
  const loop = createRetryLoop(() =>
    processor.resendUnfinishedTransactions().catch((error: unknown) => {
      // A refused receipt stays unfinished for the account that owns it, and needs no backoff.
      if (!isRefusal(toFailure(error))) throw error;
    }),
  );
  const subscriptions = [
    platform.device.onAppStateChange((appState) => {
      if (appState === 'active') loop.requestRun();
    }),
    watchState(
      store,
      ({ activity }) => activity.isConnected && activity.recordFailure === null,
      (isApiReachable) => {
        if (isApiReachable) loop.requestRun();
      },
    ),
  ];
  loop.requestRun();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    loop.stopLoop();
  };
}
