import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveQuestion } from '@/components/form/useSaveQuestion';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { hasAnySymptom } from '@/lib/domain/checkInFormValues';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';

/** Save without a symptom asks first, because a photo or a note may describe one. */
export function NoSymptomsQuestion(): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext<CheckInFormValues>();
  const { sheetState, confirmSave } = useSaveQuestion(() => !hasAnySymptom(getValues()));
  return (
    <ConfirmationDialog
      {...sheetState}
      isDestructive={false}
      icon="help"
      title={t('checkIn.noSymptomsQuestion.title')}
      message={t('checkIn.noSymptomsQuestion.message')}
      confirmLabel={t('checkIn.noSymptomsQuestion.confirm')}
      cancelLabel={t('checkIn.noSymptomsQuestion.cancel')}
      onConfirm={confirmSave}
    />
  );
}
