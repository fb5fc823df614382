import { ApiError } from '../http/api-error';

const RETRY_AFTER_SECONDS = 5;

interface SemaphoreOptions {
  permitCount: number;
  maxQueueLength: number;
  /** The longest wait in the queue. */
  timeoutMs: number;
}

/** Serves in order of arrival. A full queue or a timeout rejects with `service_unavailable`. */
interface Semaphore {
  runWithPermit: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  runWithPermits: <Result>(
    permitCount: number,
    operation: () => Promise<Result>,
  ) => Promise<Result>;
  getUsedPermitCount: () => number;
}

interface QueueEntry {
  permitCount: number;
  timer: NodeJS.Timeout;
  resolve: () => void;
}

export function createSemaphore(options: SemaphoreOptions): Semaphore {
  const { maxQueueLength, timeoutMs } = options;
  const queue = new Set<QueueEntry>();
  let freePermitCount = options.permitCount;

  async function acquirePermits(permitCount: number): Promise<void> {
    if (queue.size === 0 && permitCount <= freePermitCount) {
      freePermitCount -= permitCount;
      return;
    }
    if (queue.size >= maxQueueLength) {
      throw createOverloadError(`queue reached maxQueueLength ${maxQueueLength}`);
    }
    await new Promise<void>((resolve, reject) => {
      const entry = { permitCount, resolve, timer: setTimeout(handleTimeout, timeoutMs) };
      function handleTimeout(): void {
        queue.delete(entry);
        reject(createOverloadError(`wait in the queue exceeded timeoutMs ${timeoutMs}`));
        grantFreePermits();
      }
      queue.add(entry);
    });
  }

  function grantFreePermits(): void {
    for (const entry of queue) {
      if (entry.permitCount > freePermitCount) return;
      freePermitCount -= entry.permitCount;
      queue.delete(entry);
      clearTimeout(entry.timer);
      entry.resolve();
    }
  }

  async function runWithPermits<Result>(permitCount: number, operation: () => Promise<Result>) {
    await acquirePermits(permitCount);
    try {
      return await operation();
    } finally {
      freePermitCount += permitCount;
      grantFreePermits();
    }
  }

  return {
    runWithPermit: (operation) => runWithPermits(1, operation),
    runWithPermits,
    getUsedPermitCount: () => options.permitCount - freePermitCount,
  };
}

function createOverloadError(message: string): ApiError {
  return new ApiError('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}
