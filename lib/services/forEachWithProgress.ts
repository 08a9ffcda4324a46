/** Receives values from 0 to 1. The work continues once the returned promise resolves. */
export type ProgressListener = (progress: number) => Promise<void>;

/** Processes `items` one at a time, so that only one item's data is in memory. */
export async function forEachWithProgress<Item>(
  items: Item[],
  onProgress: ProgressListener | undefined,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await processItem(item);
    await onProgress?.((index + 1) / items.length);
  }
}
