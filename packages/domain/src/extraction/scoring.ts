/** Returns the items that score at least `minScore`, best first. Ties keep their order. */
export function rankByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  minScore: number,
): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .filter(({ score }) => score >= minScore)
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

export function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
): Item | undefined {
  return rankByScore(items, (item) => -getDistance(item), -Infinity)[0];
}

/** Adds up the `weights` of the features that are `true` in `features`. */
export function sumWeights<Feature extends string>(
  weights: Record<NoInfer<Feature>, number>,
  features: Partial<Record<Feature, boolean>>,
): number {
  let sum = 0;
  for (const feature in features) {
    if (features[feature]) sum += weights[feature];
  }
  return sum;
}
