export interface SubstringIndex<Item> {
  findByPrefix: (prefix: string, maxCount?: number) => Item[];
  /** Finds the keys that contain any of `substrings`. */
  findBySubstrings: (substrings: string[]) => Item[];
}

/**
 * Both functions return items in input order. They run `indexOf` on one text with all keys, which
 * without a JIT is about ten times faster than a loop over the items.
 */
export function createSubstringIndex<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): SubstringIndex<Item> {
  const keys = items.map(getKey);
  const text = `\n${keys.join('\n')}\n`;
  const itemsByEndOffset = new Map<number, Item>();
  let nextEndOffset = 0;
  keys.forEach((key, index) => {
    nextEndOffset += key.length + 1;
    itemsByEndOffset.set(nextEndOffset, items[index] as Item);
  });

  /** Returns the end offset of each key that contains `substring`, which must not be empty. */
  function findEndOffsets(substring: string, maxCount = Infinity): number[] {
    const endOffsets: number[] = [];
    let offset = text.indexOf(substring);
    while (offset !== -1 && endOffsets.length < maxCount) {
      const endOffset = text.indexOf('\n', offset + 1);
      endOffsets.push(endOffset);
      offset = text.indexOf(substring, endOffset);
    }
    return endOffsets;
  }

  function getItem(endOffset: number): Item {
    return itemsByEndOffset.get(endOffset) as Item;
  }

  return {
    findByPrefix: (prefix, maxCount) => findEndOffsets(`\n${prefix}`, maxCount).map(getItem),
    findBySubstrings: (substrings) =>
      [...new Set(substrings.flatMap((substring) => findEndOffsets(substring)))]
        .sort((first, second) => first - second)
        .map(getItem),
  };
}
