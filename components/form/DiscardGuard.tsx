import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useSheet } from '@/components/ui/useSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** A running save cannot be discarded, so the screen stays without a question. */
  isSaving?: boolean;
  messageGroup?: 'form' | 'analysis';
}

/** Asks before the close button, a swipe or Android's back button leaves unsaved input. */
export function DiscardGuard({
  hasUnsavedChanges,
  isSaving = false,
  messageGroup = 'form',
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sheetState, openSheet, closeSheet } = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges || isSaving, ({ data }) => {
    if (!isSaving) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
      openSheet();
    }
  });

  function leaveScreen(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationDialog
      {...sheetState}
      title={t(`${messageGroup}.discard.title`)}
      message={t(`${messageGroup}.discard.message`)}
      confirmLabel={t('common.discard')}
      cancelLabel={t(`${messageGroup}.discard.cancel`)}
      onConfirm={() => closeSheet(leaveScreen)}
    />
  );
}
