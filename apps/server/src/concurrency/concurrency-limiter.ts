import { createSemaphore, type Semaphore } from './semaphore';

/** One link's queue holds 5 page images for each of 50 fair visitors. */
const QUEUE_LIMITS = { maxQueueLength: 250, timeoutMs: 30_000 };

export interface ConcurrencyLimit {
  name: string;
  maxCount: number;
}

/** Keeps one `subject` from taking all memory, connections or PDF processes of this API process. */
export interface ConcurrencyLimiter {
  /** Queues `operation` beyond `limit`. A full queue or a timeout is `service_unavailable`. */
  runWithLimit: <Result>(
    limit: ConcurrencyLimit,
    subject: string,
    operation: () => Promise<Result>,
  ) => Promise<Result>;
}

export function createConcurrencyLimiter(): ConcurrencyLimiter {
  const semaphoresByKey = new Map<string, Semaphore>();

  return {
    async runWithLimit({ name, maxCount }, subject, operation) {
      const key = `${name}:${subject}`;
      const semaphore =
        semaphoresByKey.get(key) ?? createSemaphore({ ...QUEUE_LIMITS, permitCount: maxCount });
      semaphoresByKey.set(key, semaphore);
      try {
        return await semaphore.runWithPermit(operation);
      } finally {
        if (semaphoresByKey.get(key)?.isIdle()) semaphoresByKey.delete(key);
      }
    },
  };
}
