type RunBatch<Item> = (items: readonly Item[]) => Promise<void>;

/**
 * Returns a function that runs `task` for one item after another and rejects at the first failure,
 * so an outage costs one attempt per batch. Items that failed most often run last and block nothing.
 */
export function createBatchRunner<Item extends { id: string }>(
  task: (item: Item) => Promise<void>,
): RunBatch<Item> {
  const failureCounts = new Map<string, number>();
  const getFailureCount = ({ id }: Item) => failureCounts.get(id) ?? 0;

  return async (items) => {
    for (const item of [...items].sort((a, b) => getFailureCount(a) - getFailureCount(b))) {
      try {
        await task(item);
      } catch (error) {
        failureCounts.set(item.id, getFailureCount(item) + 1);
        throw error;
      }
    }
  };
}
