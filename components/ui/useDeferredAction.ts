import { useEffect, useState } from 'react';

import { MODAL_TRANSITION_MS } from './SheetModal';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  isActionPending: boolean;
}

/** Runs an action once a sheet has faded out. A second call replaces it, and unmounting cancels it. */
export function useDeferredAction(): DeferredAction {
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  useEffect(() => {
    if (!pending) {
      return;
    }
    const timeoutId = setTimeout(() => {
      setPending(null);
      pending.action();
    }, MODAL_TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [pending]);

  return { deferAction: (action) => setPending({ action }), isActionPending: pending !== null };
}
