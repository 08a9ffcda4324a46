import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/form/DiscardDialog';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useSheet } from '@/components/ui/useSheet';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import type { CameraPurpose } from '@/lib/hooks/useOpenCamera';

import { PhotoActions } from './PhotoActions';
import { useUnsavedPhoto } from './useUnsavedPhoto';

interface ReviewActionsProps {
  photo: DraftPhoto;
  purpose: CameraPurpose;
  onDiscard: () => void;
}

export function ReviewActions({ photo, purpose, onDiscard }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deliverPhoto } = useDraftStore();
  const replaceSheet = useSheet();
  const unsavedPhoto = useUnsavedPhoto(photo);
  const { guard, sharePhoto } = unsavedPhoto;

  function returnPhoto(): void {
    guard.disableGuard();
    deliverPhoto(photo);
    navigation.goBack();
  }

  function openAnalysis(): void {
    guard.disableGuard();
    router.replace({ pathname: '/analyse', params: { draftId: sharePhoto() } });
  }

  return (
    <>
      {purpose === 'inspect' ? (
        <PhotoActions
          unsavedPhoto={unsavedPhoto}
          analyseLabel={t('camera.review.analyse')}
          onAnalyse={openAnalysis}
          onDiscard={() => guard.confirmDiscard(onDiscard)}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(photo.isFromGallery ? 'common.discard' : 'camera.review.retake')}
            onPress={() => guard.confirmDiscard(onDiscard)}
          />
          <Button
            label={t('camera.review.usePhoto')}
            onPress={purpose === 'replacement' ? replaceSheet.openSheet : returnPhoto}
          />
        </ButtonRow>
      )}
      <DiscardDialog guard={guard} messageGroup="camera.discard" />
      <ConfirmationDialog
        {...replaceSheet.sheetState}
        icon="photos"
        title={t('camera.replace.title')}
        message={t('camera.replace.message')}
        confirmLabel={t('camera.replace.confirm')}
        onConfirm={() => replaceSheet.closeSheet(returnPhoto)}
      />
    </>
  );
}
