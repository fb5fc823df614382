import { StorageError } from './file-store';

const MAX_ATTEMPT_COUNT = 4;

/** A document was replaced, redacted or deleted after the operation had read its row. */
export class StaleFileError extends StorageError {}

/** `operation` must read the rows itself, so that a retry finds the current file or no document. */
export async function retryOnStaleFile<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !(error instanceof StaleFileError)) throw error;
    }
  }
}
