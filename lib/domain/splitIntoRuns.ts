export interface Run<Item> {
  items: Item[];
  first: Item;
  last: Item;
}

/** Starts a new run at each item that does not continue the item before it. */
export function splitIntoRuns<Item>(
  items: Item[],
  isContinuation: (previousItem: Item, item: Item) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isContinuation(run.last, item)) {
      run.items.push(item);
      run.last = item;
    } else {
      runs.push({ items: [item], first: item, last: item });
    }
  }
  return runs;
}
