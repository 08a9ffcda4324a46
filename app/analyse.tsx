import { useState, type ReactElement } from 'react';

import { AnalysisSteps } from '@/components/analysis/AnalysisSteps';
import { SourceStep } from '@/components/analysis/SourceStep';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useDraftStore, useDraftValues } from '@/lib/hooks/useDrafts';
import { useOpenCamera } from '@/lib/hooks/useOpenCamera';

export default function AnalyseScreen(): ReactElement {
  const { discardDraft } = useDraftStore();
  const [photo, setPhoto] = useState(useDraftValues().photos?.[0] ?? null);
  const openCamera = useOpenCamera('analysis', setPhoto);

  function discardPhoto(discardedPhoto: DraftPhoto): void {
    setPhoto(null);
    discardDraft(discardedPhoto);
  }

  if (!photo) {
    return <SourceStep onPick={setPhoto} onOpenCamera={openCamera} />;
  }
  return (
    <AnalysisSteps
      key={photo.uri}
      photo={photo}
      onRetake={openCamera}
      onDiscard={() => discardPhoto(photo)}
    />
  );
}
