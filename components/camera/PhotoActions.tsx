import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { FieldError } from '@/components/ui/FieldError';
import { useSheet } from '@/components/ui/useSheet';
import type { DraftPhoto } from '@/lib/domain/photo';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { addBitePhoto } from '@/lib/services/photos';

import { BiteTargetSheet } from './BiteTargetSheet';

interface PhotoActionsProps {
  photo: DraftPhoto;
  analyseLabel: string;
  onAnalyse: () => void;
  onDiscard: () => void;
}

/** Save, analyse or discard an unsaved photo. A failed or refused save keeps it. */
export function PhotoActions({
  photo,
  analyseLabel,
  onAnalyse,
  onDiscard,
}: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const { shareValues } = useDraftStore();
  const targetSheet = useSheet();
  const limitSheet = useSheet();
  const [selectedBiteId, setSelectedBiteId] = useState('');
  const saveTask = useServiceMutation((context, biteId: string) =>
    addBitePhoto(context, biteId, photo),
  );
  const isBusy = saveTask.isPending;

  function saveToBite(biteId: string): void {
    setSelectedBiteId(biteId);
    saveTask.runTask(biteId, (outcome) =>
      outcome === 'saved' ? openBite(biteId) : limitSheet.openSheet(),
    );
  }

  function openNewBite(): void {
    const draftId = shareValues({ photos: [photo] });
    router.navigate({ pathname: '/bite/new', params: { draftId } });
  }

  function openCheckIn(): void {
    const draftId = shareValues({ photos: [photo] });
    router.navigate({
      pathname: '/bite/[biteId]/check-in',
      params: { biteId: selectedBiteId, draftId },
    });
  }

  return (
    <>
      <FieldError message={saveTask.error ? t('camera.save.failed') : undefined} />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('common.discard')}
          isDisabled={isBusy}
          onPress={onDiscard}
        />
        <Button
          isCompact
          variant="secondary"
          label={analyseLabel}
          isDisabled={isBusy}
          onPress={onAnalyse}
        />
      </ButtonRow>
      <Button label={t('camera.save.action')} isBusy={isBusy} onPress={targetSheet.openSheet} />
      <BiteTargetSheet
        sheet={targetSheet}
        messageGroup="camera.save"
        onSelectBite={saveToBite}
        onSelectNewBite={openNewBite}
      />
      <ConfirmationDialog
        {...limitSheet.sheetState}
        isDestructive={false}
        icon="photos"
        title={t('camera.photoLimitReached.title', { maxCount: MAX_BITE_PHOTO_COUNT })}
        message={t('camera.photoLimitReached.message')}
        confirmLabel={t('camera.photoLimitReached.addCheckIn')}
        onConfirm={() => limitSheet.closeSheet(openCheckIn)}
      />
    </>
  );
}
