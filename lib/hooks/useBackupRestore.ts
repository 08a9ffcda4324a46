import { inspectBackup, restoreBackup, type BackupSummary } from '@/lib/services/restoreBackup';

import { useCancellableProgress } from './useCancellableProgress';
import { useDependencies } from './useDependencies';
import { useDraftStore } from './useDrafts';
import { useServiceContextLoader } from './useServiceContextLoader';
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

/** Picks, validates and restores a backup. */
export function useBackupRestore(): BackupRestore {
  const { documentPicker } = useDependencies();
  const { registerDraft } = useDraftStore();
  const loadContext = useServiceContextLoader();
  const { progress, trackProgress } = useCancellableProgress();
  const pickTask = useTask(() => documentPicker.pickDocument());
  const inspectTask = useTask((uri: string) =>
    trackProgress(async (options) => inspectBackup(await loadContext(), uri, options)),
  );
  const restoreTask = useServiceMutation((context, uri: string) =>
    trackProgress((options) => restoreBackup(context, uri, options)),
  );
  const pickedUri = pickTask.result;

  function pickFile(): void {
    inspectTask.resetTask();
    restoreTask.resetTask();
    pickTask.runTask(undefined, (uri) => {
      if (uri !== null) {
        registerDraft({ uri });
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
