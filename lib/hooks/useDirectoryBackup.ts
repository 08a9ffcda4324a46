import type { PickedDirectory } from '@/lib/dependencies';
import { saveBackupToDirectory, type SavedBackup } from '@/lib/services/createBackup';

import { useCancellableProgress } from './useCancellableProgress';
import { useDependencies } from './useDependencies';
import { useServiceMutation } from './useServiceMutation';
import { useTask } from './useTask';

interface DirectoryBackup {
  saveBackup: () => void;
  resetBackup: () => void;
  /** Defined once the copy has been verified. */
  result: SavedBackup | undefined;
  progress: number | null;
  error: Error | null;
}

/** Picks a directory and saves a backup in it. */
export function useDirectoryBackup(): DirectoryBackup {
  const { directoryPicker } = useDependencies();
  const { progress, trackProgress } = useCancellableProgress();
  const pickTask = useTask(() => directoryPicker.pickDirectory());
  // Queued like a write, so that no record changes while its photos are read.
  const saveTask = useServiceMutation((context, directory: PickedDirectory) =>
    trackProgress((options) => saveBackupToDirectory(context, directory, options)),
  );

  function saveBackup(): void {
    pickTask.runTask(undefined, (directory) => {
      if (directory) {
        saveTask.runTask(directory);
      }
    });
  }

  function resetBackup(): void {
    pickTask.resetTask();
    saveTask.resetTask();
  }

  return {
    saveBackup,
    resetBackup,
    result: saveTask.result,
    progress,
    error: pickTask.error ?? saveTask.error,
  };
}
