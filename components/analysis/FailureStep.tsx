import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TornPhotoScene } from '@/components/illustrations/states/TornPhotoScene';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RADIUS } from '@/constants/layout';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

interface FailureStepProps {
  messageGroup: 'unavailable' | 'failed' | 'unreadable' | 'photoLimitReached';
  /** Present when the photo can still be saved. */
  photo?: DraftPhoto;
  /** The actions that lead out of this state. */
  footer: ReactNode;
  children?: ReactNode;
}

export function FailureStep({
  messageGroup,
  photo,
  footer,
  children,
}: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`analysis.failures.${messageGroup}.title`, { maxCount: MAX_BITE_PHOTO_COUNT });
  useAnnouncement(title);
  const illustration = photo ? (
    <PhotoImage photo={photo} description={t('camera.review.title')} style={styles.photo} />
  ) : (
    <TornPhotoScene />
  );
  return (
    <Screen title={t('analysis.title')} footer={footer}>
      <EmptyState
        illustration={illustration}
        title={title}
        message={t(`analysis.failures.${messageGroup}.message`)}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.sheet },
});
