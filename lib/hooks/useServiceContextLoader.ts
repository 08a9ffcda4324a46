import { useCallback } from 'react';

import type { ServiceContext } from '@/lib/services/serviceContext';

import { useRecoveryContext } from './useRecoveryContext';

/** Returns a loader that opens the database once. After a failure, its next call tries again. */
export function useServiceContextLoader(): () => Promise<ServiceContext> {
  const context = useRecoveryContext();
  return useCallback(
    async () => ({ ...context, database: await context.loadDatabase() }),
    [context],
  );
}
