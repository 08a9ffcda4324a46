import { router, useIsFocused, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { DraftPhoto } from '@/lib/domain/photo';
import { multiplyCameraZoom } from '@/lib/domain/zoom';
import { useDraftStore } from '@/lib/hooks/useDrafts';

import { CameraLayout } from './CameraLayout';
import { CaptureReview } from './CaptureReview';
import { LiveCamera } from './LiveCamera';
import { PhotoActions } from './PhotoActions';

/** `form` and `analysis` return the capture to the screen that opened the camera. */
export type CameraPurpose = 'inspect' | 'form' | 'analysis';

interface InspectCameraProps {
  purpose: CameraPurpose;
}

/** Alternates between the live camera and the review. Inversion and zoom persist across a retake. */
export function InspectCamera({ purpose }: InspectCameraProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isInverted, setIsInverted] = useState(false);
  const [zoom, setZoom] = useState(0);
  const [photo, setPhoto] = useState<DraftPhoto | null>(null);
  const { deliverPhoto, discardDraft, shareValues } = useDraftStore();

  function discardPhoto(discardedPhoto: DraftPhoto): void {
    setPhoto(null);
    discardDraft(discardedPhoto);
  }

  function returnPhoto(acceptedPhoto: DraftPhoto): void {
    deliverPhoto(acceptedPhoto);
    navigation.goBack();
  }

  function openAnalysis(acceptedPhoto: DraftPhoto): void {
    const draftId = shareValues({ photos: [acceptedPhoto] });
    router.replace({ pathname: '/analyse', params: { draftId } });
  }

  if (photo) {
    return (
      <CaptureReview photo={photo}>
        {purpose !== 'inspect' ? (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('camera.review.retake')}
              onPress={() => discardPhoto(photo)}
            />
            <Button label={t('camera.review.usePhoto')} onPress={() => returnPhoto(photo)} />
          </ButtonRow>
        ) : (
          <PhotoActions
            photo={photo}
            analyseLabel={t('camera.review.analyse')}
            onAnalyse={() => openAnalysis(photo)}
            onDiscard={() => discardPhoto(photo)}
          />
        )}
      </CaptureReview>
    );
  }
  // On Android, only unmounting the preview stops the camera and the torch.
  if (!isFocused) {
    return <CameraLayout />;
  }
  return (
    <LiveCamera
      isInverted={isInverted}
      zoom={zoom}
      onInvertedChange={setIsInverted}
      onZoom={(factor) => setZoom((currentZoom) => multiplyCameraZoom(currentZoom, factor))}
      onCapture={setPhoto}
    />
  );
}
