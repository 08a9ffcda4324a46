import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import { exportReport, type ReportProgress } from '@/lib/services/report';

import { useServiceContext } from './useServiceContext';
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
  const loadContext = useServiceContext();
  const progress = useProgressStore((state) => state.progress);
  const controllerRef = useRef<AbortController>(null);

  const { runTask, resetTask, isPending, error } = useTask(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    await exportReport(await loadContext(), biteIds, { signal, onProgress: setProgress });
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    startExport: () => runTask(),
    dismissFailure: resetTask,
    progress,
    isBusy: isPending || progress !== null,
    hasFailed: error !== null,
  };
}
