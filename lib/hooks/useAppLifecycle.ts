import { useEffect } from 'react';

import { logFailure } from '@/lib/services/logFailure';
import { refreshReminders } from '@/lib/services/notifications';

import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';
import { useServiceMutation } from './useServiceMutation';

/** Clears the cache at launch, and refreshes reminders and queries at launch and on foreground. */
export function useAppLifecycle(): void {
  const dependencies = useDependencies();
  const { runTask: runRefresh } = useServiceMutation(refreshReminders);

  useEffect(() => {
    void logFailure(dependencies, 'deleteAllFiles', dependencies.temporaryStorage.deleteAllFiles());
    runRefresh();
  }, [dependencies, runRefresh]);
  useForegroundEffect(runRefresh);
}
