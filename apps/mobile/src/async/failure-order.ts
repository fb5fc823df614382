export interface Identified {
  id: string;
}

/** Keeps one failure per `id`, the most recent last. */
export function appendFailure<Item extends Identified>(failures: Item[], failure: Item): Item[] {
  return [...failures.filter(({ id }) => id !== failure.id), failure];
}

/** Items that have failed go last, in the order of `failures`, so that none blocks another. */
export function sortFailedLast<Item extends Identified>(
  items: readonly Item[],
  failures: readonly Identified[],
): Item[] {
  const getFailureIndex = (item: Item) => failures.findIndex(({ id }) => id === item.id);
  return [...items].sort((a, b) => getFailureIndex(a) - getFailureIndex(b));
}
