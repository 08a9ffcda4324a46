import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveQuestion } from '@/components/form/useSaveQuestion';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { hasAnySymptom, hasUnansweredRash } from '@/lib/domain/checkInFormValues';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';

import { RashGoneSheet } from './RashGoneSheet';

interface NoSymptomsQuestionProps {
  undescribedRashIds: string[];
}

/** Save asks before it records no symptom at all, or none for a rash that has no check-in yet. */
export function NoSymptomsQuestion({ undescribedRashIds }: NoSymptomsQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext<CheckInFormValues>();
  const isRashUnanswered = useWatch({
    compute: (values: CheckInFormValues) => hasUnansweredRash(values, undescribedRashIds),
  });
  const { sheetState, confirmSave } = useSaveQuestion(
    () => isRashUnanswered || !hasAnySymptom(getValues()),
  );
  if (isRashUnanswered) {
    return <RashGoneSheet {...sheetState} onConfirm={confirmSave} />;
  }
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
