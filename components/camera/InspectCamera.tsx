import { router, useIsFocused, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { multiplyCameraZoom } from '@/lib/domain/zoom';
import { useDraftPhoto } from '@/lib/hooks/useDraftPhoto';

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
  const { photo, setPhoto, transferPhoto, discardPhoto } = useDraftPhoto();

  function returnPhoto(): void {
    // The second tap of a double tap must not close the previous screen as well.
    if (navigation.isFocused()) {
      transferPhoto();
      navigation.goBack();
    }
  }

  function openAnalysis(): void {
    transferPhoto();
    router.replace('/analyse');
  }

  if (photo) {
    return (
      <CaptureReview photo={photo}>
        {purpose !== 'inspect' ? (
          <ButtonRow>
            <Button variant="secondary" label={t('camera.review.retake')} onPress={discardPhoto} />
            <Button label={t('camera.review.usePhoto')} onPress={returnPhoto} />
          </ButtonRow>
        ) : (
          <PhotoActions
            photo={photo}
            analyseLabel={t('camera.review.analyse')}
            onAnalyse={openAnalysis}
            onTransfer={transferPhoto}
            onDiscard={discardPhoto}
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
