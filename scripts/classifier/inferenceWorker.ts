// The child process of inferenceProcess.ts: answers each message of pixels with their features.
import { loadNodeModel } from '@/dev/node/nodeModel';

import { MODEL_PATH } from './modelFile';

const modelPromise = loadNodeModel(MODEL_PATH);

async function sendFeatures(pixels: Uint8Array<ArrayBuffer>): Promise<void> {
  const runInference = await modelPromise;
  process.send?.(await runInference(pixels));
}

process.on('message', (pixels: Uint8Array<ArrayBuffer>) => void sendFeatures(pixels));
