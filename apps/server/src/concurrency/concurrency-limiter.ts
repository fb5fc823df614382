import { createSemaphore } from './semaphore';

const MAX_QUEUE_LENGTH = 2000;
const QUEUE_TIMEOUT_MS = 120_000;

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

function createQueue({ maxCount }: ConcurrencyLimit) {
  const semaphore = createSemaphore({
    permitCount: maxCount,
    maxQueueLength: MAX_QUEUE_LENGTH,
    timeoutMs: QUEUE_TIMEOUT_MS,
  });
  return { semaphore, operationCount: 0 };
}

export function createConcurrencyLimiter(): ConcurrencyLimiter {
  const queuesByKey = new Map<string, ReturnType<typeof createQueue>>();

  return {
    async runWithLimit(limit, subject, operation) {
      const key = `${limit.name}:${subject}`;
      const queue = queuesByKey.get(key) ?? createQueue(limit);
      queuesByKey.set(key, queue);
      queue.operationCount += 1;
      try {
        return await queue.semaphore.runWithPermit(operation);
      } finally {
        queue.operationCount -= 1;
        if (queue.operationCount === 0) queuesByKey.delete(key);
      }
    },
  };
}
