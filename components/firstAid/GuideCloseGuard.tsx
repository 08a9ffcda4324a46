import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';

interface GuideCloseGuardProps {
  answers: GuideAnswers;
}

/** Offers to record the bite before the close button or Android's back button discards the answers. */
export function GuideCloseGuard({ answers }: GuideCloseGuardProps): ReactElement {
  const { t } = useTranslation();
  const { dialogState, closeSheet } = useDiscardGuard({
    hasUnsavedChanges: answers.hasAnswers,
    isSaving: false,
    isHeldByForm: answers.isHeldByForm,
  });

  return (
    <ConfirmationDialog
      {...dialogState}
      isDestructive={false}
      icon="journal"
      title={t('guides.closing.title')}
      message={t('guides.closing.message')}
      confirmLabel={t('guides.recordBite')}
      cancelLabel={t('guides.closing.cancel')}
      onConfirm={() => closeSheet(answers.openBiteForm)}
    >
      <Button
        variant="secondary"
        label={t('guides.closing.discard')}
        onPress={dialogState.onConfirm}
      />
    </ConfirmationDialog>
  );
}
