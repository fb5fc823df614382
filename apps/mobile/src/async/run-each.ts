/** Runs `task` for one item after another, past failures, then rejects with the first error. */
export async function runEach<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await task(item).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
