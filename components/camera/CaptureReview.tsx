import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/constants/layout';
import type { DraftPhoto } from '@/lib/domain/photo';
import { usePreviewImage } from '@/lib/hooks/usePreviewImage';
import { useTheme } from '@/lib/hooks/useTheme';

import { CameraFrame } from './CameraFrame';
import { CameraLayout } from './CameraLayout';

interface CaptureReviewProps {
  photo: DraftPhoto;
  /** The actions below the photo. */
  children: ReactNode;
}

export function CaptureReview({ photo, children }: CaptureReviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { preview, hasFailed } = usePreviewImage(photo.uri);
  return (
    <CameraLayout
      title={t('camera.review.title')}
      note={photo.inverted ? t('camera.review.trueColors') : undefined}
      footer={children}
    >
      <CameraFrame>
        {preview ? (
          <ZoomablePhoto
            photo={preview}
            description={t('camera.review.photo')}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={styles.placeholder}>
            {hasFailed ? (
              <FieldError message={t('camera.captureFailed')} />
            ) : (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            )}
          </View>
        )}
      </CameraFrame>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
});
