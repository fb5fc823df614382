import { createUnavailableError } from './pdf-error';

interface SemaphoreOptions {
  permitCount: number;
  maxQueueLength: number;
  /** The longest wait for a permit. */
  timeoutMs: number;
}

interface Semaphore {
  /** Rejects with `service_unavailable` if the queue is full or the wait times out. */
  runWithPermit: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createSemaphore(options: SemaphoreOptions): Semaphore {
  const { maxQueueLength, timeoutMs } = options;
  const queue: (() => void)[] = [];
  let freePermitCount = options.permitCount;

  async function acquirePermit(): Promise<void> {
    if (freePermitCount > 0) {
      freePermitCount -= 1;
      return;
    }
    if (queue.length >= maxQueueLength) {
      throw createUnavailableError(`queue reached maxQueueLength ${maxQueueLength}`);
    }
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        queue.splice(queue.indexOf(grantPermit), 1);
        reject(createUnavailableError(`wait in the queue exceeded timeoutMs ${timeoutMs}`));
      }, timeoutMs);
      function grantPermit(): void {
        clearTimeout(timer);
        resolve();
      }
      queue.push(grantPermit);
    });
  }

  function releasePermit(): void {
    const grantPermit = queue.shift();
    if (grantPermit) grantPermit();
    else freePermitCount += 1;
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
  };
}
