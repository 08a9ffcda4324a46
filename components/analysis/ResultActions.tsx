import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveToBiteButton } from '@/components/camera/SaveToBiteButton';
import type { UnsavedPhoto } from '@/components/camera/useUnsavedPhoto';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';

interface ResultActionsProps {
  unsavedPhoto: UnsavedPhoto;
  onDiscard: () => void;
}

export function ResultActions({ unsavedPhoto, onDiscard }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FieldError message={unsavedPhoto.hasSaveFailed ? t('analysis.attach.failed') : undefined} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.discard')}
          isDisabled={unsavedPhoto.isSaving}
          onPress={onDiscard}
        />
        <SaveToBiteButton unsavedPhoto={unsavedPhoto} messageGroup="analysis.attach" />
      </ButtonRow>
    </>
  );
}
