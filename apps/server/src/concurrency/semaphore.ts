import { createRetryableError } from './retryable-error';

interface SemaphoreOptions {
  permitCount: number;
  maxQueueLength: number;
  /** The longest wait in the queue. */
  timeoutMs: number;
}

/** Serves in order of arrival. A full queue or a timeout rejects with `service_unavailable`. */
export interface Semaphore {
  runWithPermit: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  isIdle: () => boolean;
}

export function createSemaphore(options: SemaphoreOptions): Semaphore {
  const { permitCount, maxQueueLength, timeoutMs } = options;
  const queue = new Set<() => void>();
  let usedPermitCount = 0;

  async function acquirePermit(): Promise<void> {
    if (usedPermitCount < permitCount) usedPermitCount += 1;
    else if (queue.size < maxQueueLength) await waitForPermit();
    else throw createRetryableError(`queue reached maxQueueLength ${maxQueueLength}`);
  }

  function waitForPermit(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        queue.delete(grantPermit);
        reject(createRetryableError(`wait in the queue exceeded timeoutMs ${timeoutMs}`));
      }, timeoutMs);
      function grantPermit(): void {
        queue.delete(grantPermit);
        clearTimeout(timer);
        resolve();
      }
      queue.add(grantPermit);
    });
  }

  function releasePermit(): void {
    const [grantPermit] = queue;
    if (grantPermit) grantPermit();
    else usedPermitCount -= 1;
  }

  return {
    async runWithPermit(operation) {
      await acquirePermit();
      try {
        return await operation();
      } finally {
        releasePermit();
      }
    },
    isIdle: () => usedPermitCount === 0,
  };
}
