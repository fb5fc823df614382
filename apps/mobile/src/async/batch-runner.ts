type RunBatch<Item> = (items: readonly Item[]) => Promise<void>;

/**
 * Returns a function that runs `task` for one item after another and rejects at the first failure,
 * so an outage costs one attempt per batch. Items that have failed run last and take turns.
 */
export function createBatchRunner<Item extends { id: string }>(
  task: (item: Item) => Promise<void>,
): RunBatch<Item> {
  let failedIds: string[] = [];
  const getFailureIndex = ({ id }: Item) => failedIds.indexOf(id);

  return async (items) => {
    for (const item of [...items].sort((a, b) => getFailureIndex(a) - getFailureIndex(b))) {
      try {
        await task(item);
      } catch (error) {
        failedIds = [...failedIds.filter((id) => id !== item.id), item.id];
        throw error;
      }
    }
  };
}
