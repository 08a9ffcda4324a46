import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { DraftPhoto } from '@/lib/domain/photo';
import { multiplyCameraZoom } from '@/lib/domain/zoom';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import type { CameraPurpose } from '@/lib/hooks/useOpenCamera';

import { CameraLayout } from './CameraLayout';
import { CameraPermissionGate } from './CameraPermissionGate';
import { CaptureReview } from './CaptureReview';
import { LiveCamera } from './LiveCamera';
import { ReviewActions } from './ReviewActions';

interface InspectCameraProps {
  purpose: CameraPurpose;
}

/** Alternates between the live camera and the review. Inversion, zoom and timer persist across a retake. */
export function InspectCamera({ purpose }: InspectCameraProps): ReactElement {
  const isFocused = useIsFocused();
  const [isInverted, setIsInverted] = useState(false);
  const [isTimerOn, setIsTimerOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  const [photo, setPhoto] = useState<DraftPhoto | null>(null);
  const { discardDraft } = useDraftStore();

  function discardPhoto(discardedPhoto: DraftPhoto): void {
    setPhoto(null);
    discardDraft(discardedPhoto);
  }

  if (photo) {
    return (
      <CaptureReview photo={photo}>
        <ReviewActions photo={photo} purpose={purpose} onDiscard={() => discardPhoto(photo)} />
      </CaptureReview>
    );
  }
  // On Android, only unmounting the preview stops the camera and the torch.
  if (!isFocused) {
    return <CameraLayout />;
  }
  return (
    <CameraPermissionGate purpose={purpose} onPick={setPhoto}>
      <LiveCamera
        isInverted={isInverted}
        isTimerOn={isTimerOn}
        zoom={zoom}
        onInvertedChange={setIsInverted}
        onTimerChange={setIsTimerOn}
        onZoom={(factor) => setZoom((currentZoom) => multiplyCameraZoom(currentZoom, factor))}
        onPhoto={setPhoto}
      />
    </CameraPermissionGate>
  );
}
