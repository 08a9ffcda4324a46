import { inspectBackup, restoreBackup, type RestoreSummary } from '@/lib/services/restoreBackup';

import { useCancellableProgress } from './useCancellableProgress';
import { useDependencies } from './useDependencies';
import { useDraftStore } from './useDrafts';
import { useRecoveryContext } from './useRecoveryContext';
import { useRecoveryMutation } from './useRecoveryMutation';
import { useTask } from './useTask';

export interface BackupRestore {
  pickFile: () => void;
  /** Defined once the picked file has passed validation. */
  preview: RestoreSummary | undefined;
  /** When `preview.isReplacement` is true, call it only after the user has confirmed that. */
  restoreFile: () => void;
  /** Defined once the restore has succeeded. */
  result: RestoreSummary | undefined;
  progress: number | null;
  error: Error | null;
}

/** Picks, validates and restores a backup. */
export function useBackupRestore(): BackupRestore {
  const { documentPicker } = useDependencies();
  const { registerDraft } = useDraftStore();
  const recoveryContext = useRecoveryContext();
  const { progress, trackProgress } = useCancellableProgress();
  const pickTask = useTask(() => documentPicker.pickDocument());
  const inspectTask = useTask((uri: string) =>
    trackProgress((options) => inspectBackup(recoveryContext, uri, options)),
  );
  const isReplacementConfirmed = inspectTask.result?.isReplacement;
  const restoreTask = useRecoveryMutation((context, uri: string) =>
    trackProgress((options) => restoreBackup(context, uri, { ...options, isReplacementConfirmed })),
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
    preview: inspectTask.result,
    restoreFile,
    result: restoreTask.result,
    progress,
    error: pickTask.error ?? inspectTask.error ?? restoreTask.error,
  };
}
