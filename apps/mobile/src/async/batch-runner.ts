import { appendFailure, sortFailedLast, type Identified } from './failure-order';

type RunBatch<Item> = (items: readonly Item[]) => Promise<void>;

/**
 * Returns a function that runs `task` for one item after another and rejects at the first failure,
 * so an outage costs one attempt per batch. Items that have failed run last and take turns.
 */
export function createBatchRunner<Item extends Identified>(
  task: (item: Item) => Promise<void>,
): RunBatch<Item> {
  let failures: Identified[] = [];

  return async (items) => {
    for (const item of sortFailedLast(items, failures)) {
      try {
        await task(item);
      } catch (error) {
        failures = appendFailure(failures, item);
        throw error;
      }
    }
  };
}
