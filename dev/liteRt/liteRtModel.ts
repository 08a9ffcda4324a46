// Runs the bundled model in WebAssembly, for the browser preview and the Node scripts.
import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import type { RunInference } from '@/lib/classifier/extractFeatures';
import { INPUT_SHAPE } from '@/lib/domain/classifier/modelShape';

/** The export of LiteRT's Emscripten loader script. */
export type ModuleFactory = (options: {
  locateFile: () => string;
  printErr: () => void;
}) => Promise<unknown>;

/** LiteRT runs a `.js` URL and then calls the global `ModuleFactory`, which is already set here. */
const EMPTY_SCRIPT_URL = 'data:text/javascript,#.js';

export async function startLiteRt(
  createModule: ModuleFactory,
  wasmLocation: string,
): Promise<void> {
  Object.assign(globalThis, {
    // printErr receives only LiteRT's log; a failure also throws.
    ModuleFactory: () =>
      createModule({ locateFile: () => wasmLocation, printErr: () => undefined }),
  });
  await (getGlobalLiteRtPromise() ?? loadLiteRt(EMPTY_SCRIPT_URL));
}

/** `source` is the model's URL or content. */
export async function compileModel(source: string | Uint8Array): Promise<RunInference> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  return async (pixels) => {
    const input = new Tensor(pixels, INPUT_SHAPE);
    const [output] = await model.run(input);
    input.delete();
    if (!output) {
      throw new Error('model.run returned no output');
    }
    const features = Uint8Array.from(await output.data());
    output.delete();
    return features;
  };
}
