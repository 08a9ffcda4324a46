import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { FieldError } from '@/components/ui/FieldError';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import type { DraftPhoto } from '@/lib/domain/photo';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { addBitePhoto } from '@/lib/services/photos';

import { BiteTargetSheet } from './BiteTargetSheet';

interface PhotoActionsProps {
  photo: DraftPhoto;
  analyseLabel: string;
  onAnalyse: () => void;
  /** Puts `photo` into the store, just before a form replaces this screen. */
  onTransfer: () => void;
  onDiscard: () => void;
}

/** Save, analyse or discard an unsaved photo. A failed or refused save keeps it. */
export function PhotoActions({
  photo,
  analyseLabel,
  onAnalyse,
  onTransfer,
  onDiscard,
}: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const { deferAction, isActionPending } = useDeferredAction();
  const [isChoosingBite, setIsChoosingBite] = useState(false);
  const [fullBiteId, setFullBiteId] = useState<string | null>(null);
  const saveTask = useServiceMutation((context, biteId: string) =>
    addBitePhoto(context, biteId, photo),
  );
  const isBusy = saveTask.isPending || isActionPending;

  function saveToBite(biteId: string): void {
    saveTask.runTask(biteId, (outcome) =>
      deferAction(() => (outcome === 'saved' ? openBite({ biteId }) : setFullBiteId(biteId))),
    );
  }

  function openForm(href: Href): void {
    deferAction(() => {
      onTransfer();
      router.replace(href);
    });
  }

  function openCheckIn(): void {
    if (fullBiteId !== null) {
      setFullBiteId(null);
      openForm({ pathname: '/bite/[biteId]/check-in', params: { biteId: fullBiteId } });
    }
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
      <Button
        label={t('camera.save.action')}
        isBusy={isBusy}
        onPress={() => setIsChoosingBite(true)}
      />
      <BiteTargetSheet
        isVisible={isChoosingBite}
        messageGroup="camera.save"
        onSelectBite={saveToBite}
        onSelectNewBite={() => openForm('/bite/new')}
        onClose={() => setIsChoosingBite(false)}
      />
      <ConfirmationDialog
        isVisible={fullBiteId !== null}
        isDestructive={false}
        icon="photos"
        title={t('camera.biteFull.title', { maxCount: MAX_BITE_PHOTO_COUNT })}
        message={t('camera.biteFull.message')}
        confirmLabel={t('camera.biteFull.addCheckIn')}
        onConfirm={openCheckIn}
        onCancel={() => setFullBiteId(null)}
      />
    </>
  );
}
