/** Returns a copy of `items` in which the item with `id` is at `targetIndex`. */
export function moveItem<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  targetIndex: number,
): Item[] {
  const otherItems = items.filter((item) => item.id !== id);
  return [
    ...otherItems.slice(0, targetIndex),
    ...items.filter((item) => item.id === id),
    ...otherItems.slice(targetIndex),
  ];
}
