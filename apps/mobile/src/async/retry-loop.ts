import { createMutex } from './mutex';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface RetryLoop {
  /** Settles with a run that starts after this call. Calls during a run share the next one. */
  runTask: () => Promise<void>;
  /** Like `runTask`, for a caller that leaves a failure to the automatic retry. */
  requestRun: () => void;
  /** Like `requestRun`, after an event that makes the earlier failures irrelevant. */
  restartBackoff: () => void;
  stopLoop: () => void;
}

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `task` one at a time, and again with backoff after a rejection or while `needsRetry`. */
export function createRetryLoop(task: () => Promise<void>, needsRetry?: () => boolean): RetryLoop {
  const runExclusively = createMutex();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function attemptTask(): Promise<void> {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (isStopped) throw new Error('The retry loop is stopped');
    try {
      await task();
      if (needsRetry?.()) scheduleRetry();
      else failureCount = 0;
    } catch (error) {
      scheduleRetry();
      throw error;
    }
  }

  function scheduleRetry(): void {
    failureCount += 1;
    if (!isStopped) retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
  }

  function runTask(): Promise<void> {
    queuedRun ??= runExclusively(attemptTask);
    return queuedRun;
  }

  function requestRun(): void {
    runTask().catch(() => undefined);
  }

  function restartBackoff(): void {
    failureCount = 0;
    requestRun();
  }

  function stopLoop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { runTask, requestRun, restartBackoff, stopLoop };
}
