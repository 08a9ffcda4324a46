import { useEffect } from 'react';

import { ignoreFailure } from '@/lib/services/ignoreFailure';
import { refreshReminders } from '@/lib/services/notifications';

import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';
import { useServiceMutation } from './useServiceMutation';

/** Clears the cache at launch, and refreshes reminders and queries at launch and on foreground. */
export function useAppLifecycle(): void {
  const { temporaryStorage } = useDependencies();
  const { runTask: runRefresh } = useServiceMutation(refreshReminders);

  useEffect(() => {
    void ignoreFailure(temporaryStorage.deleteAllFiles());
    runRefresh();
  }, [temporaryStorage, runRefresh]);
  useForegroundEffect(runRefresh);
}
