import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveQuestion } from '@/components/form/useSaveQuestion';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import {
  hasAnySymptom,
  listUnansweredRashIds,
  type CheckInScope,
} from '@/lib/domain/checkInFormValues';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';

import { RashGoneSheet } from './RashGoneSheet';

interface NoSymptomsQuestionProps {
  scope: CheckInScope;
}

/** Save asks before it records no symptom at all, or none for a rash that has no check-in yet. */
export function NoSymptomsQuestion({ scope }: NoSymptomsQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext<CheckInFormValues>();
  const rashIds = useWatch({
    compute: (values: CheckInFormValues) => listUnansweredRashIds(values, scope.undescribedRashIds),
  });
  const isRashUnanswered = rashIds.length > 0;
  const { sheetState, confirmSave } = useSaveQuestion(
    () => isRashUnanswered || !hasAnySymptom(getValues()),
  );
  if (isRashUnanswered) {
    const rashes = scope.bites.filter(({ id }) => rashIds.includes(id));
    return <RashGoneSheet {...sheetState} rashes={rashes} onConfirm={confirmSave} />;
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
