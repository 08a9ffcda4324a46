import { useState, type ReactElement } from 'react';

import { AnalysisSteps } from '@/components/analysis/AnalysisSteps';
import { SourceStep } from '@/components/analysis/SourceStep';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useDraftStore, useDraftValues } from '@/lib/hooks/useDrafts';
import { useOpenCamera } from '@/lib/hooks/useOpenCamera';

export default function AnalyseScreen(): ReactElement {
  const { discardDraft } = useDraftStore();
  const [photo, setPhoto] = useState(useDraftValues().photos?.[0] ?? null);
  const hasCapture = photo !== null && !photo.isFromGallery;
  const openCamera = useOpenCamera(hasCapture ? 'replacement' : 'analysis', replacePhoto);

  function replacePhoto(nextPhoto: DraftPhoto | null): void {
    setPhoto(nextPhoto);
    if (photo) {
      discardDraft(photo);
    }
  }

  if (!photo) {
    return <SourceStep onPick={setPhoto} onOpenCamera={openCamera} />;
  }
  return (
    <AnalysisSteps
      key={photo.uri}
      photo={photo}
      onRetake={openCamera}
      onDiscard={() => replacePhoto(null)}
    />
  );
}
