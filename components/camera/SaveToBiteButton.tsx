import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useSheet } from '@/components/ui/useSheet';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';

import { BiteTargetSheet } from './BiteTargetSheet';
import type { UnsavedPhoto } from './useUnsavedPhoto';

interface SaveToBiteButtonProps {
  unsavedPhoto: UnsavedPhoto;
  messageGroup: 'camera.save' | 'analysis.attach';
  variant?: 'primary' | 'secondary';
}

/** Asks for the bite, and offers a new check-in when that bite has no room for the photo. */
export function SaveToBiteButton({
  unsavedPhoto: { isSaving, saveToBite, openNewBite, openNewCheckIn },
  messageGroup,
  variant,
}: SaveToBiteButtonProps): ReactElement {
  const { t } = useTranslation();
  const targetSheet = useSheet();
  const limitSheet = useSheet();
  return (
    <>
      <Button
        variant={variant}
        label={t(`${messageGroup}.action`)}
        isBusy={isSaving}
        onPress={targetSheet.openSheet}
      />
      <BiteTargetSheet
        sheet={targetSheet}
        messageGroup={messageGroup}
        onSelectBite={(biteId) => saveToBite(biteId, limitSheet.openSheet)}
        onSelectNewBite={openNewBite}
      />
      <ConfirmationDialog
        {...limitSheet.sheetState}
        isDestructive={false}
        icon="photos"
        title={t('camera.photoLimitReached.title', { maxCount: MAX_BITE_PHOTO_COUNT })}
        message={t('camera.photoLimitReached.message')}
        confirmLabel={t('camera.photoLimitReached.addCheckIn')}
        onConfirm={() => limitSheet.closeSheet(openNewCheckIn)}
      />
    </>
  );
}
