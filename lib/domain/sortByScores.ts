/**
 * Returns `items` from the highest to the lowest first score. Each further score breaks the ties of
 * the one before it, and items with equal scores keep their order.
 */
export function sortByScores<Item>(items: Item[], getScores: (item: Item) => number[]): Item[] {
  return items
    .map((item) => ({ item, scores: getScores(item) }))
    .sort((first, second) => {
      const differences = second.scores.map((score, index) => score - (first.scores[index] ?? 0));
      return differences.find((difference) => difference !== 0) ?? 0;
    })
    .map(({ item }) => item);
}
