import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import type { DraftPhoto } from '@/lib/domain/photo';

import { CameraFrame } from './CameraFrame';
import { CameraLayout } from './CameraLayout';

interface CaptureReviewProps {
  photo: DraftPhoto;
  /** The actions below the photo. */
  children: ReactNode;
}

export function CaptureReview({ photo, children }: CaptureReviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraLayout
      title={t('camera.review.title')}
      note={photo.inverted ? t('camera.review.trueColors') : undefined}
      footer={children}
    >
      <CameraFrame>
        <ZoomablePhoto
          photo={photo}
          description={t('camera.review.photo')}
          style={StyleSheet.absoluteFill}
        />
      </CameraFrame>
    </CameraLayout>
  );
}
