import { createRetryableError } from './retryable-error';

/** At the default budget, the rest holds the largest merge. */
const MAX_TRANSFER_SHARE = 2 / 3;

/** Rejects at once with `service_unavailable` if `sizeBytes` does not fit. */
type RunWithReservation = <Result>(
  sizeBytes: number,
  operation: () => Promise<Result>,
) => Promise<Result>;

interface Budget {
  runWithReservation: RunWithReservation;
  getReservedBytes: () => number;
}

/** Bounds the total size of the PDFs that this process holds in memory, across all accounts. */
export interface MemoryBudget extends Budget {
  /** For an operation that waits for a client. Slow clients must not block merges and redactions. */
  runWithTransferReservation: RunWithReservation;
}

export function createMemoryBudget(maxSizeBytes: number): MemoryBudget {
  const total = createBudget(maxSizeBytes);
  const transfers = createBudget(Math.ceil(maxSizeBytes * MAX_TRANSFER_SHARE));
  return {
    ...total,
    runWithTransferReservation: (sizeBytes, operation) =>
      transfers.runWithReservation(sizeBytes, () => total.runWithReservation(sizeBytes, operation)),
  };
}

function createBudget(maxSizeBytes: number): Budget {
  let reservedBytes = 0;

  return {
    async runWithReservation(sizeBytes, operation) {
      if (reservedBytes + sizeBytes > maxSizeBytes) {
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
