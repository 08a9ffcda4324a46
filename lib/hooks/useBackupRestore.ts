import { useEffect } from 'react';

import { ignoreFailure } from '@/lib/services/ignoreFailure';
import { inspectBackup, restoreBackup, type BackupSummary } from '@/lib/services/restoreBackup';

import { useCancellableProgress } from './useCancellableProgress';
import { useDependencies } from './useDependencies';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';
import { useTask } from './useTask';

export interface BackupRestore {
  pickFile: () => void;
  /** Defined once the picked file has passed validation. */
  summary: BackupSummary | undefined;
  restoreFile: () => void;
  /** Defined once the restore has succeeded. */
  addedBiteCount: number | undefined;
  progress: number | null;
  error: Error | null;
}

/** Picks, validates and restores a backup, and deletes the picker's copy of it afterwards. */
export function useBackupRestore(): BackupRestore {
  const { documentPicker, temporaryStorage } = useDependencies();
  const loadContext = useServiceContext();
  const { progress, trackProgress } = useCancellableProgress();
  const pickTask = useTask(() => documentPicker.pickDocument());
  const inspectTask = useTask((uri: string) =>
    trackProgress(async (onProgress) => inspectBackup(await loadContext(), uri, onProgress)),
  );
  const restoreTask = useServiceMutation((context, uri: string) =>
    trackProgress((onProgress) => restoreBackup(context, uri, onProgress)),
  );
  const pickedUri = pickTask.result;

  useEffect(() => {
    if (!pickedUri) {
      return;
    }
    return () => void ignoreFailure(temporaryStorage.deleteFile(pickedUri));
  }, [pickedUri, temporaryStorage]);

  function pickFile(): void {
    inspectTask.resetTask();
    restoreTask.resetTask();
    pickTask.runTask(undefined, (uri) => {
      if (uri !== null) {
        inspectTask.runTask(uri);
      }
    });
  }

  function restoreFile(): void {
    if (pickedUri) {
      restoreTask.runTask(pickedUri);
    }
  }

  return {
    pickFile,
    summary: inspectTask.result,
    restoreFile,
    addedBiteCount: restoreTask.result,
    progress,
    error: pickTask.error ?? inspectTask.error ?? restoreTask.error,
  };
}
