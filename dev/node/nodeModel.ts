// Loads @litertjs/core, a browser package, under Node.
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { compileFunction } from 'node:vm';

import { compileModel, startLiteRt, type ModuleFactory } from '@/dev/liteRt/liteRtModel';
import type { RunInference } from '@/lib/classifier/extractFeatures';

const LOADER_PATH = require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js');
const WASM_PATH = require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.wasm');

/** The loader is a classic script in an ES module package, so Node cannot import it. */
function evaluateLoaderScript(): ModuleFactory {
  const source = `${readFileSync(LOADER_PATH, 'utf8')}; return ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  return runScript.call(null, require, dirname(LOADER_PATH)) as ModuleFactory;
}

export async function loadNodeModel(modelPath: string): Promise<RunInference> {
  Object.assign(globalThis, { self: globalThis, importScripts: () => undefined });
  // LiteRT warns at start-up that WebGPU is missing, even for a model that runs on the CPU.
  const { warn } = console;
  console.warn = () => undefined;
  await startLiteRt(evaluateLoaderScript(), WASM_PATH);
  console.warn = warn;
  return compileModel(readFileSync(modelPath));
}
