/** Returns a number from 0 up to, but excluding, 1. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  return items
    .map(item => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/**
 * Draws up to `count` items from `pools`, exhausting each pool before the next. No drawn item
 * conflicts with `answer` or with another drawn item.
 */
export function drawDistractors<Item>(options: {
  answer: Item;
  pools: Item[][];
  count: number;
  hasConflict: (first: Item, second: Item) => boolean;
  getRandom: RandomSource;
}): Item[] {
  const { answer, pools, count, hasConflict, getRandom } = options;
  const distractors: Item[] = [];
  for (const pool of pools) {
    const candidates = [...pool];
    while (distractors.length < count && candidates.length > 0) {
      const [candidate] = candidates.splice(Math.floor(getRandom() * candidates.length), 1);
      if (candidate && ![answer, ...distractors].some(item => hasConflict(item, candidate))) {
        distractors.push(candidate);
      }
    }
  }
  return distractors;
}
