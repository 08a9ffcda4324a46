import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import type { RunInference } from '@/lib/classifier/extractFeatures';

import { startInferenceProcess } from './inferenceProcess';
import { computeSha256, MODEL_PATH } from './modelFile';

const MAX_PROCESS_COUNT = 8;
const PROGRESS_INTERVAL = 100;

/** Features are stored by the hashes of the model and of the pixels, so an entry is never stale. */
function addFeatureCache(runInference: RunInference): RunInference {
  const directory = `.cache/classifier/${computeSha256(readFileSync(MODEL_PATH))}`;
  mkdirSync(directory, { recursive: true });
  return async (pixels) => {
    const path = `${directory}/${computeSha256(pixels)}`;
    if (!existsSync(path)) {
      writeFileSync(path, await runInference(pixels));
    }
    return readFileSync(path);
  };
}

/** Maps `items` on one inference process per core. The results keep the order of `items`. */
export async function mapWithInference<Item, Result>(
  items: Item[],
  mapItem: (item: Item, runInference: RunInference) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  // All processes take their next item from this one iterator.
  const entries = items.entries();

  async function consumeEntries(runInference: RunInference): Promise<void> {
    for (const [index, item] of entries) {
      results[index] = await mapItem(item, runInference);
      if ((index + 1) % PROGRESS_INTERVAL === 0) {
        console.error(`${index + 1} of ${items.length} images`);
      }
    }
  }

  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT, items.length);
  const processes = Array.from({ length: processCount }, startInferenceProcess);
  try {
    await Promise.all(
      processes.map(({ runInference }) => consumeEntries(addFeatureCache(runInference))),
    );
    return results;
  } finally {
    processes.forEach(({ stopProcess }) => stopProcess());
  }
}
