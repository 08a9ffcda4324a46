import createModule from '@litertjs/core/wasm/litert_wasm_compat_internal.js';
import wasmAssetId from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { Asset } from 'expo-asset';

import modelAssetId from '@/assets/model/inception-v3-features.tflite';
import { compileModel, startLiteRt } from '@/dev/liteRt/liteRtModel';
import { createClassifier } from '@/lib/classifier/createClassifier';
import type { RunInference } from '@/lib/classifier/extractFeatures';

import { browserImageProcessor } from './browserImageProcessor';
import { browserTemporaryStorage } from './browserTemporaryStorage';

const PAINT_DELAY_MS = 50;

async function loadBrowserModel(): Promise<RunInference> {
  await startLiteRt(createModule, Asset.fromModule(wasmAssetId).uri);
  const runInference = await compileModel(Asset.fromModule(modelAssetId).uri);
  return async (pixels) => {
    // An inference blocks the main thread, so the page paints the progress first.
    await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
    return runInference(pixels);
  };
}

export const browserClassifier = createClassifier({
  imageProcessor: browserImageProcessor,
  temporaryStorage: browserTemporaryStorage,
  loadModel: loadBrowserModel,
});
