import type { Account } from '../../account/account';
import { createRetryLoop, type RetryLoop } from '../../async/retry-loop';
import { isRefusal, toFailure } from '../../errors/app-error';
import { watchState } from '../../store/watch-state';

/** Runs `resendTransactions` now, on foreground, and when the API becomes reachable again. */
export function startResendLoop(
  { platform, store }: Account,
  resendTransactions: () => Promise<void>,
): RetryLoop {
  const loop = createRetryLoop(() =>
    resendTransactions().catch((error: unknown) => {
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

  function stopLoop(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    loop.stopLoop();
  }

  return { ...loop, stopLoop };
}
