import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';

interface GuideCloseGuardProps {
  hasAnswers: boolean;
  onRecordBite: () => void;
}

/** Offers to record the bite before the close button or Android's back button discards the answers. */
export function GuideCloseGuard({ hasAnswers, onRecordBite }: GuideCloseGuardProps): ReactElement {
  const { t } = useTranslation();
  // After Save, the bite form closes the guide from above, which must not raise the question.
  const isFocused = useIsFocused();
  const { dialogState, closeSheet } = useDiscardGuard({
    hasUnsavedChanges: hasAnswers && isFocused,
    isSaving: false,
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
      onConfirm={() => closeSheet(onRecordBite)}
    >
      <Button
        variant="secondary"
        label={t('guides.closing.discard')}
        onPress={dialogState.onConfirm}
      />
    </ConfirmationDialog>
  );
}
