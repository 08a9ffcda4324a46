import { throwIfAborted } from './throwIfAborted';

export interface ProgressOptions {
  /** An abort rejects the operation before its next item. */
  signal?: AbortSignal;
  /** Receives values from 0 to 1. The work continues once the returned promise resolves. */
  onProgress?: (progress: number) => Promise<void>;
}

/** Processes `items` one at a time, so that only one item's data is in memory. */
export async function forEachWithProgress<Item>(
  items: Item[],
  { signal, onProgress }: ProgressOptions,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await processItem(item);
    await onProgress?.((index + 1) / items.length);
    throwIfAborted(signal);
  }
}
