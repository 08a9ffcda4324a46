import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous operation and returns the signal for the next one. */
  createSignal: () => AbortSignal;
  abortOperation: () => void;
}

/** Controls one operation at a time. Unmounting aborts it. */
export function useAbortController(): AbortControls {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function abortOperation(): void {
    controllerRef.current?.abort();
  }

  function createSignal(): AbortSignal {
    abortOperation();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abortOperation };
}
