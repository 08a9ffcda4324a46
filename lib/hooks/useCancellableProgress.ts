import { useState } from 'react';

import type { ProgressOptions } from '@/lib/services/forEachWithProgress';

import { useAbortController } from './useAbortController';

type Operation<Result> = (options: ProgressOptions) => Promise<Result>;

interface CancellableProgress {
  /** From 0 to 1, or null while no operation runs. */
  progress: number | null;
  trackProgress: <Result>(operation: Operation<Result>) => Promise<Result>;
}

/** Tracks a long operation. Unmounting aborts it. */
export function useCancellableProgress(): CancellableProgress {
  const [progress, setProgress] = useState<number | null>(null);
  const { createSignal } = useAbortController();

  async function reportProgress(value: number): Promise<void> {
    setProgress(value);
    // File access is synchronous. The timer yields to the event loop for rendering and touches.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }

  async function trackProgress<Result>(operation: Operation<Result>): Promise<Result> {
    const signal = createSignal();
    await reportProgress(0);
    return operation({ signal, onProgress: reportProgress }).finally(() => setProgress(null));
  }

  return { progress, trackProgress };
}
