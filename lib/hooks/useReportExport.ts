import { create } from 'zustand';

import { exportReport, type ReportProgress } from '@/lib/services/report';

import { useAbortController } from './useAbortController';
import { useServiceContextLoader } from './useServiceContextLoader';
import { useTask } from './useTask';

export interface ReportExport {
  startExport: () => void;
  dismissFailure: () => void;
  /** Of the running export, whichever component started it. */
  progress: ReportProgress | null;
  isBusy: boolean;
  hasFailed: boolean;
}

const useProgressStore = create<{ progress: ReportProgress | null }>(() => ({ progress: null }));

function setProgress(progress: ReportProgress | null): void {
  useProgressStore.setState({ progress });
}

/** Unmounting aborts the export, so that no share sheet opens after the user has left the screen. */
export function useReportExport(biteIds: string[]): ReportExport {
  const loadContext = useServiceContextLoader();
  const progress = useProgressStore((state) => state.progress);
  const { createSignal } = useAbortController();

  const { runTask, resetTask, isPending, error } = useTask(async () => {
    const signal = createSignal();
    await exportReport(await loadContext(), biteIds, { signal, onProgress: setProgress });
  });

  return {
    startExport: () => runTask(),
    dismissFailure: resetTask,
    progress,
    isBusy: isPending || progress !== null,
    hasFailed: error !== null,
  };
}
