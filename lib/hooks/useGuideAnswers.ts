import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { getRemovalValues } from '@/lib/domain/biteFormValues';
import { getRemovalMethod, type GuideId, type ToolId } from '@/lib/domain/guides';
import type { DraftPhoto } from '@/lib/domain/photo';
import type { DraftValues } from '@/lib/services/draftStore';

import { useDependencies } from './useDependencies';
import { useDraftStore, useDraftValues } from './useDrafts';
import { useOpenCamera } from './useOpenCamera';

export interface GuideAnswers {
  /** What the bite form receives. A value that the user did not state is absent. */
  values: DraftValues;
  sitePhoto: DraftPhoto | null;
  /** False while `values` holds only what the previous screen shared. */
  hasAnswers: boolean;
  confirmRemoval: () => void;
  undoRemoval: () => void;
  setTickIntact: (tickIntact: boolean | null) => void;
  takeSitePhoto: () => void;
  removeSitePhoto: () => void;
  changeTool: (toolId: ToolId) => void;
  openRemovalHelp: (pathname: '/help/no-tool' | '/help/stuck') => void;
  openBiteForm: () => void;
  /** True while the form that `openBiteForm` opened is above the guide. */
  isHeldByForm: () => boolean;
}

function omitRemoval(values: DraftValues): DraftValues {
  const { bittenAt, removedAt, removalMethod, ...otherValues } = values;
  return otherValues;
}

/** The answers are the route's draft values, so that a help page can add a removal to them. */
export function useGuideAnswers(guideId: GuideId): GuideAnswers {
  const { getCurrentTime } = useDependencies();
  const { listFormValues, shareValues } = useDraftStore();
  const draftValues = useDraftValues();
  const [sitePhoto, setSitePhoto] = useState<DraftPhoto | null>(null);
  const formValuesRef = useRef<DraftValues>(undefined);
  const takeSitePhoto = useOpenCamera('form', setSitePhoto);
  const values = sitePhoto
    ? { ...draftValues, photos: [...(draftValues.photos ?? []), sitePhoto] }
    : draftValues;

  function setDraftValues(nextValues: DraftValues, nextGuideId = guideId): void {
    router.setParams({ guideId: nextGuideId, draftId: shareValues(nextValues) });
  }

  function confirmRemoval(): void {
    const removalMethod = getRemovalMethod(guideId);
    setDraftValues({ ...draftValues, ...getRemovalValues(getCurrentTime(), removalMethod) });
  }

  function openBiteForm(): void {
    formValuesRef.current = values;
    router.navigate({ pathname: '/bite/new', params: { draftId: shareValues(values) } });
  }

  return {
    values,
    sitePhoto,
    hasAnswers: 'removedAt' in values || 'tickIntact' in values || sitePhoto !== null,
    confirmRemoval,
    undoRemoval: () => setDraftValues(omitRemoval(draftValues)),
    setTickIntact: (tickIntact) => setDraftValues({ ...draftValues, tickIntact }),
    takeSitePhoto,
    removeSitePhoto: () => setSitePhoto(null),
    changeTool: (toolId) => setDraftValues(omitRemoval(draftValues), toolId),
    openRemovalHelp: (pathname) =>
      router.navigate({ pathname, params: { toolId: guideId, draftId: shareValues(draftValues) } }),
    openBiteForm,
    isHeldByForm: () => listFormValues().some((formValues) => formValues === formValuesRef.current),
  };
}
