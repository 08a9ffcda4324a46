import { useState } from 'react';

import type { TickLabel } from '@/lib/domain/analysisResult';
import { ModelLoadError } from '@/lib/domain/classifier/modelLoadError';
import type { PhotoDefect } from '@/lib/domain/classifier/photoDefect';
import type { CropSelection } from '@/lib/domain/crop';
import type { ImageFile } from '@/lib/domain/image';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { renderCrop } from '@/lib/services/imageRendering';

import { useDependencies } from './useDependencies';
import { useDraftStore } from './useDrafts';
import { usePreviewImage } from './usePreviewImage';
import { useTask } from './useTask';

export interface ResultState {
  step: 'result';
  modelResult: DraftAnalysis;
  defect: PhotoDefect | null;
  sizeAnswer: TickLabel | null;
  /** `modelResult` with `sizeAnswer` as its label, if there is one. */
  analysis: DraftAnalysis;
}

type AnalysisState =
  | { step: 'crop'; preview: ImageFile | null; selection: CropSelection | null }
  | { step: 'progress'; crop: ImageFile | null; progress: number }
  | ResultState
  | { step: 'unreadable' | 'unavailable' | 'failed' };

interface PhotoAnalysis {
  state: AnalysisState;
  analyseSelection: (selection: CropSelection) => void;
  answerSize: (answer: TickLabel | null) => void;
  returnToCrop: () => void;
}

/** Tracks the crop and analysis of `photoUri`. */
export function usePhotoAnalysis(photoUri: string): PhotoAnalysis {
  const dependencies = useDependencies();
  const { preview, hasFailed: isUnreadable } = usePreviewImage(photoUri);
  const { registerDraft } = useDraftStore();
  const [crop, setCrop] = useState<ImageFile | null>(null);
  const [selection, setSelection] = useState<CropSelection | null>(null);
  const [progress, setProgress] = useState(0);
  const [sizeAnswer, setSizeAnswer] = useState<TickLabel | null>(null);

  const analysisTask = useTask(async (nextSelection: CropSelection) => {
    setSelection(nextSelection);
    const image = registerDraft(await renderCrop(dependencies, photoUri, nextSelection), photoUri);
    setCrop(image);
    const { defect, ...result } = await dependencies.classifier.classifyImage(
      image.uri,
      setProgress,
    );
    return { defect, modelResult: { ...result, uri: image.uri, isSizeAnswered: false } };
  });

  function returnToCrop(): void {
    analysisTask.resetTask();
    setCrop(null);
    setProgress(0);
    setSizeAnswer(null);
  }

  function getState(): AnalysisState {
    const { error, result, isPending } = analysisTask;
    if (isUnreadable) {
      return { step: 'unreadable' };
    }
    if (error) {
      return { step: error instanceof ModelLoadError ? 'unavailable' : 'failed' };
    }
    if (result) {
      const { modelResult, defect } = result;
      const analysis = sizeAnswer
        ? { ...modelResult, label: sizeAnswer, isSizeAnswered: true }
        : modelResult;
      return { step: 'result', modelResult, defect, sizeAnswer, analysis };
    }
    return isPending ? { step: 'progress', crop, progress } : { step: 'crop', preview, selection };
  }

  return {
    state: getState(),
    analyseSelection: analysisTask.runTask,
    answerSize: setSizeAnswer,
    returnToCrop,
  };
}
