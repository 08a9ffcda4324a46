import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useSheet } from '@/components/ui/useSheet';

interface GuideCloseGuardProps {
  hasAnswers: boolean;
  onRecordBite: () => void;
}

/** Offers to record the bite before the close button or Android's back button discards the answers. */
export function GuideCloseGuard({ hasAnswers, onRecordBite }: GuideCloseGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sheetState, openSheet, closeSheet } = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // After Save, the bite form closes the guide from above, which must not raise the question.
  const isFocused = useIsFocused();

  usePreventRemove(hasAnswers && isFocused, ({ data }) => {
    setBlockedAction(data.action);
    openSheet();
  });

  function closeGuide(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationDialog
      {...sheetState}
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
        onPress={() => closeSheet(closeGuide)}
      />
    </ConfirmationDialog>
  );
}
