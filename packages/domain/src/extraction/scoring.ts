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

export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  return rankByScore(items, getScore, -Infinity)[0];
}

/** Adds up the weights of the features that are present. */
export function sumWeights(
  features: readonly (readonly [isPresent: boolean, weight: number])[],
): number {
  return features.reduce((sum, [isPresent, weight]) => (isPresent ? sum + weight : sum), 0);
}
