import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '@/lib/services/forEachWithProgress';

type Operation<Result> = (onProgress: ProgressListener) => Promise<Result>;

interface CancellableProgress {
  /** From 0 to 1, or null while no operation runs. */
  progress: number | null;
  trackProgress: <Result>(operation: Operation<Result>) => Promise<Result>;
}

/** Tracks a long operation, and fails it at its next step once the component has unmounted. */
export function useCancellableProgress(): CancellableProgress {
  const [progress, setProgress] = useState<number | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function reportProgress(value: number): Promise<void> {
    setProgress(value);
    // File access is synchronous. The timer yields to the event loop for rendering and touches.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (!isMountedRef.current) {
      throw new Error(`The component unmounted at progress ${value}`);
    }
  }

  async function trackProgress<Result>(operation: Operation<Result>): Promise<Result> {
    await reportProgress(0);
    return operation(reportProgress).finally(() => setProgress(null));
  }

  return { progress, trackProgress };
}
