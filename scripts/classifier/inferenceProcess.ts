import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { RunInference } from '@/lib/classifier/extractFeatures';

interface InferenceProcess {
  /** Takes one call at a time. */
  runInference: RunInference;
  stopProcess: () => void;
}

export function startInferenceProcess(): InferenceProcess {
  const worker = fork('scripts/classifier/inferenceWorker.ts', {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  worker.on('exit', (code, signal) => {
    if (!worker.killed) {
      throw new Error(`The inference process exited with ${String(code ?? signal)}`);
    }
  });
  return {
    runInference: async (pixels) => {
      worker.send(pixels);
      const [features] = (await once(worker, 'message')) as [Uint8Array];
      return features;
    },
    stopProcess: () => {
      worker.kill();
    },
  };
}
