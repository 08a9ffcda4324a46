import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';

import { SaveToBiteButton } from './SaveToBiteButton';
import type { UnsavedPhoto } from './useUnsavedPhoto';

interface PhotoActionsProps {
  unsavedPhoto: UnsavedPhoto;
  analyseLabel: string;
  onAnalyse: () => void;
  onDiscard: () => void;
}

/** Save, analyse or discard a photo without a result. */
export function PhotoActions({
  unsavedPhoto,
  analyseLabel,
  onAnalyse,
  onDiscard,
}: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const { isSaving, hasSaveFailed } = unsavedPhoto;
  return (
    <>
      <FieldError message={hasSaveFailed ? t('camera.save.failed') : undefined} />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('common.discard')}
          isDisabled={isSaving}
          onPress={onDiscard}
        />
        <Button
          isCompact
          variant="secondary"
          label={analyseLabel}
          isDisabled={isSaving}
          onPress={onAnalyse}
        />
      </ButtonRow>
      <SaveToBiteButton unsavedPhoto={unsavedPhoto} messageGroup="camera.save" />
    </>
  );
}
