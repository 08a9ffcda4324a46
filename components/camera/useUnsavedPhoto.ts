import { router } from 'expo-router';
import { useState } from 'react';

import { useDiscardGuard, type DiscardGuardControls } from '@/components/form/useDiscardGuard';
import type { DraftAnalysis, DraftPhoto } from '@/lib/domain/photo';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { addAnalysedPhoto, addBitePhoto } from '@/lib/services/photos';

export interface UnsavedPhoto {
  guard: DiscardGuardControls;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** True once a bite without room for the photo has received the analysis. */
  isOnlyAnalysisSaved: boolean;
  /** Returns the `draftId` under which the next screen finds the photo and its analysis. */
  sharePhoto: () => string;
  /** Opens the bite after the save. `onLimitReached` is called if nothing could be stored. */
  saveToBite: (biteId: string, onLimitReached: () => void) => void;
  openNewBite: () => void;
  /** These two use the bite of the latest `saveToBite`. */
  openNewCheckIn: () => void;
  openSelectedBite: () => void;
}

/** Guards `photo` and its `analysis` until a record has them. A failed or refused save keeps both. */
export function useUnsavedPhoto(
  photo: DraftPhoto,
  analysis: DraftAnalysis | null = null,
): UnsavedPhoto {
  const openBite = useOpenBite();
  const { listFormValues, shareValues } = useDraftStore();
  const [selectedBiteId, setSelectedBiteId] = useState('');
  const saveTask = useServiceMutation(async (context, biteId: string) =>
    analysis
      ? addAnalysedPhoto(context, biteId, { photo, analysis })
      : addBitePhoto(context, biteId, photo),
  );
  const isOnlyAnalysisSaved = saveTask.result === 'savedWithoutPhoto';
  const guard = useDiscardGuard({
    hasUnsavedChanges: !photo.isFromGallery || (analysis !== null && !isOnlyAnalysisSaved),
    isSaving: saveTask.isPending,
    isHeldByForm: () =>
      listFormValues().some(({ photos }) => photos?.some(({ uri }) => uri === photo.uri)),
  });

  function sharePhoto(): string {
    return shareValues({ photos: [photo], analysis });
  }

  function closeAndOpenBite(biteId: string): void {
    guard.disableGuard();
    openBite(biteId);
  }

  function saveToBite(biteId: string, onLimitReached: () => void): void {
    setSelectedBiteId(biteId);
    saveTask.runTask(biteId, (outcome) => {
      if (outcome === 'saved') {
        closeAndOpenBite(biteId);
      } else if (outcome === 'photoLimitReached') {
        onLimitReached();
      }
    });
  }

  return {
    guard,
    isSaving: saveTask.isPending || saveTask.result === 'saved',
    hasSaveFailed: saveTask.error !== null,
    isOnlyAnalysisSaved,
    sharePhoto,
    saveToBite,
    openNewBite: () =>
      router.navigate({ pathname: '/bite/new', params: { draftId: sharePhoto() } }),
    openNewCheckIn: () =>
      router.navigate({
        pathname: '/bite/[biteId]/check-in',
        params: { biteId: selectedBiteId, draftId: sharePhoto() },
      }),
    openSelectedBite: () => closeAndOpenBite(selectedBiteId),
  };
}
