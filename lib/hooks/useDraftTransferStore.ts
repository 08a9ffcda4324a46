import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import type { DraftAnalysis, DraftPhoto } from '@/lib/domain/photo';
import { deleteDraftFiles } from '@/lib/services/imageFiles';

import { useDependencies } from './useDependencies';

interface DraftTransferState {
  capturedPhoto: DraftPhoto | null;
  draftAnalysis: DraftAnalysis | null;
}

const EMPTY_STATE: DraftTransferState = { capturedPhoto: null, draftAnalysis: null };

/** Passes a draft, and the ownership of its file, to the screen that gains focus next. */
export const useDraftTransferStore = create<DraftTransferState>(() => EMPTY_STATE);

/** Takes the draft under `key` out of the store whenever the calling screen gains focus. */
export function useReceivedDraft<Key extends keyof DraftTransferState>(
  key: Key,
  onReceive: (draft: NonNullable<DraftTransferState[Key]>) => void,
): void {
  const isFocused = useIsFocused();
  const handleReceive = useEffectEvent(onReceive);

  useEffect(() => {
    const draft = useDraftTransferStore.getState()[key];
    if (isFocused && draft) {
      useDraftTransferStore.setState({ [key]: null });
      handleReceive(draft);
    }
  }, [isFocused, key]);
}

/** Discards a draft that its route never took, such as a form that failed to load. */
export function useUnclaimedDraftCleanup(): void {
  const dependencies = useDependencies();
  const pathname = usePathname();

  useEffect(() => {
    const stateOnEntry = useDraftTransferStore.getState();
    return () => {
      if (useDraftTransferStore.getState() === stateOnEntry) {
        const { capturedPhoto, draftAnalysis } = stateOnEntry;
        const drafts = [capturedPhoto, draftAnalysis].filter((draft) => draft !== null);
        useDraftTransferStore.setState(EMPTY_STATE);
        void deleteDraftFiles(dependencies, drafts);
      }
    };
  }, [dependencies, pathname]);
}
