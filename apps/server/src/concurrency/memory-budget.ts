import { createRetryableError } from './retryable-error';

/** Bounds the total size of the PDFs that this process holds in memory, across all accounts. */
export interface MemoryBudget {
  /** Rejects at once with `service_unavailable` if `sizeBytes` does not fit. */
  runWithReservation: <Result>(
    sizeBytes: number,
    operation: () => Promise<Result>,
  ) => Promise<Result>;
  getReservedBytes: () => number;
}

export function createMemoryBudget(maxSizeBytes: number): MemoryBudget {
  let reservedBytes = 0;

  return {
    async runWithReservation(sizeBytes, operation) {
      const freeBytes = maxSizeBytes - reservedBytes;
      if (sizeBytes > freeBytes) {
        throw createRetryableError(
          `sizeBytes ${sizeBytes} exceeds the free part of the PDF buffer`,
        );
      }
      reservedBytes += sizeBytes;
      try {
        return await operation();
      } finally {
        reservedBytes -= sizeBytes;
      }
    },
    getReservedBytes: () => reservedBytes,
  };
}
