import { createSemaphore } from './semaphore';

const QUEUE_LIMITS = { maxQueueLength: 200, timeoutMs: 60_000 };

/** Bounds the total size of the PDFs that this process holds in memory, across all accounts. */
export interface MemoryBudget {
  /** Waits until `sizeBytes` fits. `operation` must make no reservation, which could deadlock. */
  runWithReservation: <Result>(
    sizeBytes: number,
    operation: () => Promise<Result>,
  ) => Promise<Result>;
  getReservedBytes: () => number;
}

export function createMemoryBudget(maxSizeBytes: number): MemoryBudget {
  const semaphore = createSemaphore({ ...QUEUE_LIMITS, permitCount: maxSizeBytes });
  return {
    runWithReservation: semaphore.runWithPermits,
    getReservedBytes: semaphore.getUsedPermitCount,
  };
}
