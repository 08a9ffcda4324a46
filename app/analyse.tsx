import type { ReactElement } from 'react';

import { AnalysisSteps } from '@/components/analysis/AnalysisSteps';
import { SourceStep } from '@/components/analysis/SourceStep';
import { useReceivedDraft } from '@/lib/hooks/useDraftTransferStore';
import { useDraftPhoto } from '@/lib/hooks/useDraftPhoto';

export default function AnalyseScreen(): ReactElement {
  const { photo, setPhoto, transferPhoto, discardPhoto } = useDraftPhoto();
  useReceivedDraft('capturedPhoto', setPhoto);

  if (!photo) {
    return <SourceStep onPick={setPhoto} />;
  }
  return (
    <AnalysisSteps
      key={photo.uri}
      photo={photo}
      onTransfer={transferPhoto}
      onDiscard={discardPhoto}
    />
  );
}
