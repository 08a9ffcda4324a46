import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { MissingRecordError } from '@/lib/db/missingRecordError';
import { ImageRenderError } from '@/lib/services/imageFiles';

function getSaveErrorKey(
  error: Error,
): 'form.recordMissing' | 'form.imageUnreadable' | 'form.saveFailed' {
  if (error instanceof MissingRecordError) {
    return 'form.recordMissing';
  }
  return error instanceof ImageRenderError ? 'form.imageUnreadable' : 'form.saveFailed';
}

interface SaveBarProps {
  saveError: Error | null;
  isBusy: boolean;
  onSave: () => void;
}

export function SaveBar({ saveError, isBusy, onSave }: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  const isInvalid = Object.keys(useFormState().errors).length > 0;
  const saveErrorMessage = saveError ? t(getSaveErrorKey(saveError)) : undefined;
  return (
    <>
      <FieldError message={isInvalid ? t('form.invalid') : saveErrorMessage} />
      <Button
        label={saveError ? t('common.retry') : t('common.save')}
        isBusy={isBusy}
        onPress={onSave}
      />
    </>
  );
}
